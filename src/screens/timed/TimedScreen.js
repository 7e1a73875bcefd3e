import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import LeaveConfirmation from '../../components/exercise/LeaveConfirmation';
import { Pill, Row, Screen } from '../../components/ui';
import { useProgress } from '../../context';
import useDoubleTapGuard from '../../hooks/useDoubleTapGuard';
import PausedNotice from './PausedNotice';
import TimedItem from './TimedItem';
import TimedResult from './TimedResult';
import TimerHeader from './TimerHeader';
import useTimedRun from './useTimedRun';

const ScoreRow = styled(Row)`
  justify-content: space-between;
  padding: ${({ theme: { spacing } }) => `${spacing.md}px ${spacing.lg}px ${spacing.xs}px`};
`;

/** One timed run of the route's scopeId, and then its result. */
export default function TimedScreen({ navigation, route }) {
  const { t } = useTranslation('timed');
  const { scopeId } = route.params;
  const best = useProgress().progress.timedBests[scopeId];
  const timedRun = useTimedRun(scopeId);
  // An option appears where Start or Resume was.
  const guardTap = useDoubleTapGuard({ startsBlocked: true });
  const { run, summary } = timedRun;

  if (summary) {
    return (
      <TimedResult
        scopeId={scopeId}
        summary={summary}
        missedItems={timedRun.missedItems}
        onRestart={() => navigation.replace('Timed', { scopeId })}
        onDone={() => navigation.goBack()}
      />
    );
  }

  return (
    <Screen>
      <TimerHeader run={run} onClose={() => navigation.goBack()} onPause={timedRun.pause} />
      <ScoreRow>
        <Pill tone="correct" icon="checkmark" label={t('correctCount', { count: run.correct })} />
        {best && <Pill tone="reward" icon="trophy" label={t('best', { correct: best.correct })} />}
      </ScoreRow>
      {timedRun.isPaused ? (
        <PausedNotice onResume={guardTap(timedRun.resume)} />
      ) : (
        <TimedItem
          key={timedRun.itemIndex}
          item={timedRun.item}
          answer={timedRun.answer}
          onSelect={guardTap(timedRun.selectOption)}
        />
      )}
      <LeaveConfirmation isEnabled title={t('leave.title')} message={t('leave.message')} onPrompt={timedRun.pause} />
    </Screen>
  );
}
