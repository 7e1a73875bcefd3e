import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import GiveUpButton from '../../components/exercise/GiveUpButton';
import OptionList from '../../components/exercise/OptionList';
import PromptCard from '../../components/exercise/PromptCard';
import { ActionBar, AppText, Button, Row, ScrollContent } from '../../components/ui';
import useHaptics from '../../hooks/useHaptics';
import { PLACEMENT_REQUESTS } from '../../progress';

/** One question, with no feedback. onSubmit receives the option index, or null for "I don't know". */
export default function PlacementItem({ item, itemIndex, onSubmit }) {
  const { t } = useTranslation('placement');
  const playHaptic = useHaptics();
  const [selectedIndex, setSelectedIndex] = useState(null);
  const isLastItem = itemIndex === PLACEMENT_REQUESTS.length - 1;

  function selectOption(optionIndex) {
    playHaptic('selection');
    setSelectedIndex(optionIndex);
  }

  return (
    <>
      <ScrollContent alwaysBounceVertical={false}>
        {itemIndex === 0 && (
          <AppText variant="detail" color="textMuted">
            {t('introduction')}
          </AppText>
        )}
        <PromptCard item={item} />
        <OptionList options={item.options} selectedIndex={selectedIndex} onSelect={selectOption} />
      </ScrollContent>
      <ActionBar>
        <Row $wrap $justify="center">
          <GiveUpButton onPress={() => onSubmit(null)} />
          <Button
            title={t(isLastItem ? 'finish' : 'exercise:actions.next')}
            style={{ flexGrow: 1 }}
            disabled={selectedIndex === null}
            onPress={() => onSubmit(selectedIndex)}
          />
        </Row>
      </ActionBar>
    </>
  );
}
