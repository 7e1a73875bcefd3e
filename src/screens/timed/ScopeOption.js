import { useTranslation } from 'react-i18next';

import ChoiceCard from '../../components/exercise/ChoiceCard';
import TopicGlyph from '../../components/topics/TopicGlyph';
import { AppText, Icon, IconCircle, Row } from '../../components/ui';
import { getTopic } from '../../content';
import getScopeName from './getScopeName';

const GLYPH_SIZE = 40;

/** A level or a topic in the scope picker. best is its timed best, if it has one. */
export default function ScopeOption({ scopeId, best, isSelected, ...cardProps }) {
  const { t } = useTranslation('timed');
  const topic = getTopic(scopeId);
  const name = getScopeName(t, scopeId);
  const bestText = best && t('result.best', { correct: best.correct, answered: best.answered });

  return (
    <ChoiceCard
      label={best ? `${name}, ${bestText}` : name}
      status={isSelected ? 'selected' : 'idle'}
      icon={isSelected ? 'radio-button-on' : 'radio-button-off'}
      leading={
        topic ? (
          <TopicGlyph topic={topic} size={GLYPH_SIZE} />
        ) : (
          <IconCircle icon="shuffle" tone={scopeId} size={GLYPH_SIZE} />
        )
      }
      {...cardProps}
    >
      <AppText variant="bodyStrong">{name}</AppText>
      {best && (
        <Row $gap="xs">
          <Icon name="trophy" size={13} color="reward" />
          <AppText variant="captionStrong" color="reward">
            {bestText}
          </AppText>
        </Row>
      )}
    </ChoiceCard>
  );
}
