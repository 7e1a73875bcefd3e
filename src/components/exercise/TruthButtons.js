import { useTranslation } from 'react-i18next';

import { AppText, Row } from '../ui';
import ChoiceCard, { getChoiceStatus } from './ChoiceCard';

export const TRUTH_VALUES = [true, false];

/** True and False, side by side. The props are those of OptionList, with indices into TRUTH_VALUES. */
export default function TruthButtons({ selectedIndex, correctIndex, onCardRef, onSelect }) {
  const { t } = useTranslation('exercise');

  return (
    <Row role="radiogroup">
      {TRUTH_VALUES.map((truthValue, index) => (
        <ChoiceCard
          key={index}
          ref={(card) => onCardRef?.(index, card)}
          label={t(`choice.${truthValue}`)}
          status={getChoiceStatus(index, selectedIndex, correctIndex)}
          isTile
          disabled={correctIndex !== undefined}
          onPress={() => onSelect(index)}
        >
          <AppText variant="title" align="center" maxFontSizeMultiplier={1.1}>
            {t(`choice.${truthValue}`)}
          </AppText>
        </ChoiceCard>
      ))}
    </Row>
  );
}
