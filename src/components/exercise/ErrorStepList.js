import { useTranslation } from 'react-i18next';

import { Column } from '../ui';
import { getChoiceStatus } from './ChoiceCard';
import StepCard from './StepCard';

/** The steps of a Find error item. The other props are those of OptionList. */
export default function ErrorStepList({ cards, selectedIndex, correctIndex, onCardRef, onSelect }) {
  const { t } = useTranslation('exercise');
  const captions = {
    correct: t('error.firstMistake'),
    wrong: t(selectedIndex < correctIndex ? 'error.validStep' : 'error.laterStep'),
  };

  return (
    <Column role="radiogroup" $gap="sm">
      {cards.map((card, index) => {
        const status = getChoiceStatus(index, selectedIndex, correctIndex);
        return (
          <StepCard
            key={index}
            ref={(card) => onCardRef?.(index, card)}
            card={card}
            number={index + 1}
            status={status}
            caption={captions[status]}
            // A check mark would suggest that the step itself is right.
            icon={status === 'selected' || status === 'correct' ? 'flag' : undefined}
            disabled={correctIndex !== undefined}
            onPress={() => onSelect(index)}
          />
        );
      })}
    </Column>
  );
}
