import { useTranslation } from 'react-i18next';
import styled, { useTheme } from 'styled-components/native';

import { translateMessage } from '../../locales';
import { speakMath, speakText } from '../../typesetting';
import MathText from '../math/MathText';
import MathView from '../math/MathView';
import ChoiceCard, { getChoiceStatus } from './ChoiceCard';

/** The longest MathString, without spaces, that fits half of a 320-point screen. */
const MAX_TILE_LENGTH = 8;
const GRID_ROWS = [
  [0, 1],
  [2, 3],
];

const isMathString = (option) => typeof option === 'string';
const isShortMath = (option) => isMathString(option) && option.replace(/ /g, '').length <= MAX_TILE_LENGTH;

/**
 * Four options (MathStrings or Messages) as a list, or as a 2 by 2 grid when all are short.
 * Passing correctIndex shows the result and ends the selection.
 */
export default function OptionList({ options, selectedIndex, correctIndex, onSelect }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const isGrid = options.every(isShortMath);

  function renderOption(index) {
    const option = options[index];
    return (
      <ChoiceCard
        key={index}
        label={isMathString(option) ? speakMath(option, t) : speakText(translateMessage(t, option), t)}
        status={getChoiceStatus(index, selectedIndex, correctIndex)}
        isTile={isGrid}
        disabled={correctIndex !== undefined}
        onPress={() => onSelect(index)}
      >
        {isMathString(option) ? (
          <MathView
            math={option}
            size={isGrid ? theme.mathSizes.answer : theme.mathSizes.step}
            align={isGrid ? 'center' : 'left'}
          />
        ) : (
          <MathText message={option} variant="body" />
        )}
      </ChoiceCard>
    );
  }

  return (
    <List accessibilityRole="radiogroup">
      {isGrid
        ? GRID_ROWS.map((indices) => <Row key={indices[0]}>{indices.map(renderOption)}</Row>)
        : options.map((option, index) => renderOption(index))}
    </List>
  );
}

const List = styled.View(({ theme }) => ({ gap: theme.spacing.sm }));

const Row = styled.View(({ theme }) => ({ flexDirection: 'row', gap: theme.spacing.sm }));
