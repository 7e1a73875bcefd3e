import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';

import { Row, StatCard } from '../ui';

const MIN_CARD_WIDTH = 136;
const TREND_ICONS = { [-1]: 'trending-down', 0: 'cellular', 1: 'trending-up' };

const Cards = styled(Row)`
  align-items: stretch;
`;

function formatChange({ before, after }) {
  return before === after ? String(after) : `${before} → ${after}`;
}

/** The streak beside the difficulty, or beside the accuracy in a session that does not adapt. */
export default function SummaryStats({ summary: { score, itemCount, streak, difficulty } }) {
  const { t } = useTranslation('exercise');
  const { fontScale } = useWindowDimensions();
  const cardStyle = { minWidth: MIN_CARD_WIDTH * fontScale };

  return (
    <Cards $gap="md" $wrap>
      <StatCard icon="flame" tone="streak" value={formatChange(streak)} label={t('summary.streak')} style={cardStyle} />
      {difficulty ? (
        <StatCard
          icon={TREND_ICONS[Math.sign(difficulty.after - difficulty.before)]}
          value={formatChange(difficulty)}
          label={t('summary.difficulty')}
          style={cardStyle}
        />
      ) : (
        <StatCard
          icon="checkmark-done"
          value={t('summary.percent', { percent: Math.round((100 * score) / itemCount) })}
          label={t('summary.accuracy')}
          style={cardStyle}
        />
      )}
    </Cards>
  );
}
