import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { translateMessage } from '../../locales';
import Figure from '../charts/Figure';
import { MathText, MathView } from '../math';
import { Card, Column, Heading } from '../ui';

/** The share of the window's height that a figure may take, so that the answer stays on screen. */
const FIGURE_HEIGHT_RATIO = 0.29;
const MIN_FIGURE_HEIGHT = 200;
const LARGE_MATH_SIZE = 32;
/** The longest MathString that stays on one line at LARGE_MATH_SIZE. */
const MAX_LARGE_MATH_LENGTH = 18;
/** Prompt math is large already: the text size setting stops enlarging it here. */
const MAX_SCALED_MATH_SIZE = 40;
/** A longer text, such as a word problem, is a paragraph and not a heading. */
const MAX_HEADING_LENGTH = 110;

const Container = styled(Card)`
  flex-grow: ${({ $isLarge }) => ($isLarge ? 1 : 0)};
  justify-content: center;
  gap: ${({ theme }) => theme.spacing.md}px;
`;

/**
 * The problem of an item: its sentence, math and figure. instruction is a mode's task, shown above
 * the problem. isLarge centers the problem in all the height that the parent offers.
 */
function PromptCard({ item, instruction, isLarge = false }) {
  const { t } = useTranslation();
  const { mathSizes } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const text = translateMessage(t, item.prompt.text);
  const hasLargeMath = isLarge && item.prompt.math.every((line) => line.length <= MAX_LARGE_MATH_LENGTH);
  const mathSize = Math.min(hasLargeMath ? LARGE_MATH_SIZE : mathSizes.prompt, MAX_SCALED_MATH_SIZE / fontScale);
  const textAlign = isLarge ? 'center' : 'left';

  return (
    <Container $isLarge={isLarge}>
      <Column $gap="xs">
        {instruction && <Heading align={textAlign}>{instruction}</Heading>}
        <MathText variant={instruction || text.length > MAX_HEADING_LENGTH ? 'body' : 'heading'} align={textAlign}>
          {text}
        </MathText>
      </Column>
      {item.prompt.math.map((line, index) => (
        <MathView key={index} math={line} size={mathSize} align="center" />
      ))}
      {item.figure && (
        <Figure figure={item.figure} maxHeight={Math.max(MIN_FIGURE_HEIGHT, height * FIGURE_HEIGHT_RATIO)} />
      )}
    </Container>
  );
}

export default memo(PromptCard);
