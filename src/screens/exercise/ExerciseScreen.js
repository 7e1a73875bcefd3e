import { useTranslation } from 'react-i18next';

import ChoiceAnswer from '../../components/exercise/ChoiceAnswer';
import ExerciseHeader from '../../components/exercise/ExerciseHeader';
import FeedbackPanel from '../../components/exercise/FeedbackPanel';
import LeaveConfirmation from '../../components/exercise/LeaveConfirmation';
import OrderAnswer from '../../components/exercise/OrderAnswer';
import RuleSheet from '../../components/exercise/RuleSheet';
import SolutionSheet from '../../components/exercise/SolutionSheet';
import TypedAnswer from '../../components/exercise/TypedAnswer';
import { Button, Screen } from '../../components/ui';
import { useSettings } from '../../context';
import useDoubleTapGuard from '../../hooks/useDoubleTapGuard';
import useExerciseSession from '../../hooks/useExerciseSession';
import useSheet from '../../hooks/useSheet';

const ANSWER_COMPONENTS = { order: OrderAnswer, stepIndex: ChoiceAnswer, boolean: ChoiceAnswer, choice: ChoiceAnswer };
const PREFERRED_ANSWER_COMPONENTS = { keyboard: TypedAnswer, options: ChoiceAnswer };
const OUTCOME_TONES = { correct: 'correct', wrong: 'wrong', revealed: 'wrongForm' };

/** One session of any mode, a topic review or a mixed review. */
export default function ExerciseScreen({ navigation, route }) {
  const { t } = useTranslation('exercise');
  const { settings } = useSettings();
  const exercise = useExerciseSession(route.params);
  const guardTap = useDoubleTapGuard();
  const ruleSheet = useSheet();
  const solutionSheet = useSheet();
  const { session, item, feedback, summary } = exercise;
  const Answer = ANSWER_COMPONENTS[item.answerKind] ?? PREFERRED_ANSWER_COMPONENTS[settings.inputPreference];

  const openRule = () => ruleSheet.open();

  const giveUp = guardTap(() => {
    exercise.skipItem();
    if (item.steps.length > 0) solutionSheet.open(item);
  });

  const showSteps = guardTap(() => {
    exercise.revealSolution();
    solutionSheet.open(item);
  });

  const showNextItem = guardTap(() => {
    solutionSheet.close();
    if (summary) navigation.replace('Summary', { sessionParams: route.params, summary });
    else exercise.advanceItem();
  });

  return (
    <Screen edges={['top']}>
      <ExerciseHeader
        item={item}
        itemIndex={session.itemIndex}
        itemCount={session.subtopicIds.length}
        tones={session.outcomes.map((outcome) => OUTCOME_TONES[outcome])}
        onClose={() => navigation.goBack()}
        onOpenRule={openRule}
      />
      <Answer
        key={session.itemIndex}
        item={item}
        feedback={feedback}
        parseError={exercise.parseError}
        onCheck={guardTap(exercise.checkResponse)}
        onGiveUp={giveUp}
      />
      {feedback && (
        <FeedbackPanel
          item={item}
          feedback={feedback}
          isHarderNext={exercise.isHarderNext}
          suggestion={exercise.suggestion}
          onShowSteps={showSteps}
          onEditAnswer={guardTap(exercise.editAnswer)}
          onNext={showNextItem}
          onOpenRule={openRule}
        />
      )}
      <RuleSheet isVisible={ruleSheet.isVisible} subtopicId={item.subtopicId} onClose={ruleSheet.close} />
      {solutionSheet.content && (
        <SolutionSheet
          isVisible={solutionSheet.isVisible}
          item={solutionSheet.content}
          footer={<Button title={t('actions.next')} onPress={showNextItem} />}
          onClose={solutionSheet.close}
        />
      )}
      <LeaveConfirmation
        isEnabled={!summary}
        message={t(session.kind === 'practice' ? 'leave.practiceMessage' : 'leave.message')}
      />
    </Screen>
  );
}
