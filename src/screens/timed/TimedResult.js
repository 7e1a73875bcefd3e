import { useTranslation } from 'react-i18next';

import SolutionSheet from '../../components/exercise/SolutionSheet';
import MissedItemList from '../../components/summary/MissedItemList';
import SummaryStats from '../../components/summary/SummaryStats';
import { ActionBar, Button, Screen, ScrollContent } from '../../components/ui';
import useDoubleTapGuard from '../../hooks/useDoubleTapGuard';
import useIsShortScreen from '../../hooks/useIsShortScreen';
import useSheet from '../../hooks/useSheet';
import TimedHeadline from './TimedHeadline';

export default function TimedResult({ scopeId, summary, missedItems, onRestart, onDone }) {
  const { t } = useTranslation('timed');
  const solutionSheet = useSheet();
  const buttonSize = useIsShortScreen() ? 'small' : 'large';
  // These buttons replace the options, possibly under a finger that is about to answer.
  const guardTap = useDoubleTapGuard({ startsBlocked: true });
  const { correct, answered, streak } = summary;

  return (
    <Screen>
      <ScrollContent contentContainerStyle={{ justifyContent: 'center' }}>
        <TimedHeadline scopeId={scopeId} summary={summary} />
        {answered > 0 && <SummaryStats summary={{ score: correct, itemCount: answered, streak }} />}
        {missedItems.length > 0 && <MissedItemList missedItems={missedItems} onOpenItem={solutionSheet.open} />}
      </ScrollContent>
      <ActionBar>
        <Button title={t('result.again')} size={buttonSize} onPress={guardTap(onRestart)} />
        <Button title={t('result.done')} variant="outline" size={buttonSize} onPress={guardTap(onDone)} />
      </ActionBar>
      {solutionSheet.content && (
        <SolutionSheet
          isVisible={solutionSheet.isVisible}
          item={solutionSheet.content}
          footer={<Button title={t('exercise:actions.done')} onPress={guardTap(solutionSheet.close)} />}
          onClose={solutionSheet.close}
        />
      )}
    </Screen>
  );
}
