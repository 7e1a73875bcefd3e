import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { getSubtopic, getTopic } from '../../content';
import useAnnouncement from '../../hooks/useAnnouncement';
import { AppText, Column, Heading, IconCircle } from '../ui';
import SummaryStars from './SummaryStars';

/** The picture of a session that awards no stars. */
const BADGES = {
  perfect: { icon: 'trophy', tone: 'reward' },
  good: { icon: 'thumbs-up', tone: 'correct' },
  low: { icon: 'school', tone: 'primary' },
};

const Container = styled(Column)`
  padding: ${({ theme: { spacing } }) => `${spacing.xl}px 0px ${spacing.sm}px`};
`;

function rateScore({ score, itemCount }) {
  if (score === itemCount) return 'perfect';
  return score >= itemCount / 2 ? 'good' : 'low';
}

function describeSession(t, { kind, subtopicId, topicId }) {
  const modeName = t(`common:modes.${kind}`);
  if (kind === 'mixedReview') return modeName;
  const scopeName = t((subtopicId ? getSubtopic(subtopicId) : getTopic(topicId)).nameKey);
  return kind === 'practice' ? scopeName : `${modeName} · ${scopeName}`;
}

function describeStars(t, { earned, previous, pointsToNext }) {
  if (previous > earned) return t('summary.keptStars', { count: previous });
  if (pointsToNext === null) return t('summary.allStars');
  return t(`summary.nextStar.${earned + 1}`, { count: pointsToNext });
}

/** The stars or a badge, the score, the session's name and one sentence on what comes next. */
export default function SummaryHeadline({ sessionParams, summary }) {
  const { t } = useTranslation('exercise');
  const { score, itemCount, stars } = summary;
  const rating = rateScore(summary);
  const scoreText = t('summary.score', { score, itemCount });
  const remark = stars ? describeStars(t, stars) : t(`summary.${rating}`);
  useAnnouncement(`${scoreText}. ${remark}`);

  return (
    <Container $gap="sm">
      <Column $align="center">
        {stars ? <SummaryStars count={stars.earned} /> : <IconCircle {...BADGES[rating]} size={88} />}
      </Column>
      <Heading variant="display" align="center">
        {scoreText}
      </Heading>
      <Column $gap="xxs">
        <AppText variant="bodyStrong" color="textMuted" align="center">
          {describeSession(t, sessionParams)}
        </AppText>
        <AppText color="textMuted" align="center">
          {remark}
        </AppText>
      </Column>
    </Container>
  );
}
