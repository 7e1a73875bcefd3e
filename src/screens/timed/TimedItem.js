import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import OptionList from '../../components/exercise/OptionList';
import PromptCard from '../../components/exercise/PromptCard';
import { ScrollContent } from '../../components/ui';
import useIsShortScreen from '../../hooks/useIsShortScreen';

/** One item of a run. answer, { optionIndex, result }, shows the result on the options. */
export default function TimedItem({ item, answer, onSelect }) {
  const { t } = useTranslation('exercise');
  const isShortScreen = useIsShortScreen();

  useEffect(() => {
    if (answer) AccessibilityInfo.announceForAccessibility(t(`feedback.${answer.result}`));
  }, [answer, t]);

  return (
    <ScrollContent alwaysBounceVertical={false}>
      <PromptCard item={item} isLarge={!isShortScreen} />
      <OptionList
        options={item.options}
        selectedIndex={answer?.optionIndex}
        correctIndex={answer && item.correctOptionIndex}
        onSelect={onSelect}
      />
    </ScrollContent>
  );
}
