import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { AppText, Column, Heading, IconCircle, Pill } from '../../components/ui';
import useAnnouncement from '../../hooks/useAnnouncement';
import getScopeName from './getScopeName';

const BADGES = {
  newBest: { icon: 'trophy', tone: 'reward' },
  finished: { icon: 'timer-outline', tone: 'primary' },
  noAnswers: { icon: 'hourglass-outline', tone: 'neutral' },
};

const Container = styled(Column)`
  padding: ${({ theme: { spacing } }) => `${spacing.lg}px 0px ${spacing.sm}px`};
`;

function getOutcome({ answered, correct, isNewBest }) {
  if (answered === 0) return 'noAnswers';
  // The first run of a scope is its best even with no correct answer, which is nothing to celebrate.
  return isNewBest && correct > 0 ? 'newBest' : 'finished';
}

/** How a run ended, its counts and the personal best of scopeId. */
export default function TimedHeadline({ scopeId, summary }) {
  const { t } = useTranslation('timed');
  const { correct, answered, best } = summary;
  const outcome = getOutcome(summary);
  const title = t(outcome === 'newBest' ? 'result.newBest' : 'result.timeUp');
  const score = answered === 0 ? t('result.noAnswers') : t('result.score', { count: correct, answered });
  useAnnouncement(`${title} ${score}`);

  return (
    <Container $gap="md" $align="center">
      <IconCircle {...BADGES[outcome]} size={88} />
      <Column $gap="xs">
        <AppText color="textMuted" align="center">
          {getScopeName(t, scopeId)}
        </AppText>
        <Heading variant="display" align="center">
          {title}
        </Heading>
        <AppText variant={answered === 0 ? 'body' : 'title'} align="center">
          {score}
        </AppText>
      </Column>
      {best && (
        <Pill
          tone="reward"
          icon="trophy"
          label={t('result.best', { correct: best.correct, answered: best.answered })}
        />
      )}
    </Container>
  );
}
