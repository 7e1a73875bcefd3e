import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { translateMessage } from '../../locales';
import { speakMath, speakText } from '../../typesetting';
import { MathText, MathView } from '../math';
import { Column, Row } from '../ui';
import ChoiceCard, { getChoiceStatus } from './ChoiceCard';

/** The longest MathString, without spaces, that fits half of a 320-point screen at the default text size. */
const MAX_TILE_LENGTH = 8;
const GRID_ROWS = [
  [0, 1],
  [2, 3],
];

const GridRow = styled(Row)`
  align-items: stretch;
`;

const isMathString = (option) => typeof option === 'string';

/**
 * Four options (MathStrings or Messages) as a list, or as a 2 by 2 grid when all are short.
 * Passing correctIndex shows the result and ends the selection. onCardRef(index, card) receives each card's view.
 */
export default function OptionList({ options, selectedIndex, correctIndex, onCardRef, onSelect }) {
  const { t } = useTranslation();
  const { mathSizes } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isGrid = options.every(
    (option) => isMathString(option) && option.replace(/ /g, '').length * fontScale <= MAX_TILE_LENGTH,
  );

  function renderOption(index) {
    const option = options[index];
    return (
      <ChoiceCard
        key={index}
        ref={(card) => onCardRef?.(index, card)}
        label={isMathString(option) ? speakMath(option, t) : speakText(translateMessage(t, option), t)}
        status={getChoiceStatus(index, selectedIndex, correctIndex)}
        isTile={isGrid}
        disabled={correctIndex !== undefined}
        onPress={() => onSelect(index)}
      >
        {isMathString(option) ? (
          <MathView
            math={option}
            size={isGrid ? mathSizes.answer : mathSizes.step}
            align={isGrid ? 'center' : 'left'}
          />
        ) : (
          <MathText message={option} />
        )}
      </ChoiceCard>
    );
  }

  return (
    <Column role="radiogroup" $gap="sm">
      {isGrid
        ? GRID_ROWS.map((indices) => <GridRow key={indices[0]}>{indices.map(renderOption)}</GridRow>)
        : options.map((option, index) => renderOption(index))}
    </Column>
  );
}
