import { useTranslation } from 'react-i18next';

import MissedItemList from '../../components/summary/MissedItemList';
import ReviewSuggestionCard from '../../components/summary/ReviewSuggestionCard';
import SolutionSheet from '../../components/exercise/SolutionSheet';
import SummaryHeadline from '../../components/summary/SummaryHeadline';
import SummaryStats from '../../components/summary/SummaryStats';
import { ActionBar, Button, Screen, ScrollContent } from '../../components/ui';
import { getSubtopic } from '../../content';
import useDoubleTapGuard from '../../hooks/useDoubleTapGuard';
import useIsShortScreen from '../../hooks/useIsShortScreen';
import useSheet from '../../hooks/useSheet';

/** The result of a finished session. sessionParams are the Exercise route's params that started it. */
export default function SummaryScreen({ navigation, route }) {
  const { t } = useTranslation('exercise');
  const { sessionParams, summary } = route.params;
  const solutionSheet = useSheet();
  const isShortScreen = useIsShortScreen();
  const buttonProps = isShortScreen ? { size: 'small', maxFontSizeMultiplier: 1.4, style: { flex: 1 } } : {};
  // These buttons appear where the last item's Next was.
  const guardTap = useDoubleTapGuard({ startsBlocked: true });

  const { routes } = navigation.getState();
  const returnsToTopic = routes.some(({ name }) => name === 'Topic');

  function openSubtopic(subtopicId) {
    navigation.popTo('Topic', { topicId: getSubtopic(subtopicId).topicId, subtopicId });
  }

  return (
    <Screen>
      <ScrollContent>
        <SummaryHeadline sessionParams={sessionParams} summary={summary} />
        {summary.suggestion && <ReviewSuggestionCard suggestion={summary.suggestion} onOpenSubtopic={openSubtopic} />}
        <SummaryStats summary={summary} />
        {summary.missedItems.length > 0 && (
          <MissedItemList missedItems={summary.missedItems} onOpenItem={solutionSheet.open} />
        )}
      </ScrollContent>
      <ActionBar style={{ flexDirection: isShortScreen ? 'row-reverse' : 'column' }}>
        <Button
          title={t(sessionParams.subtopicId ? 'summary.again' : 'summary.reviewAgain')}
          {...buttonProps}
          onPress={guardTap(() => navigation.replace('Exercise', sessionParams))}
        />
        <Button
          title={t(returnsToTopic ? 'summary.backToTopic' : 'summary.done')}
          variant="outline"
          {...buttonProps}
          onPress={guardTap(() => navigation.goBack())}
        />
      </ActionBar>
      {solutionSheet.content && (
        <SolutionSheet
          isVisible={solutionSheet.isVisible}
          item={solutionSheet.content}
          footer={<Button title={t('actions.done')} onPress={guardTap(solutionSheet.close)} />}
          onClose={solutionSheet.close}
        />
      )}
    </Screen>
  );
}
