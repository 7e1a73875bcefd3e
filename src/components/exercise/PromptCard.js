import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import Figure from '../charts/Figure';
import { MathText, MathView } from '../math';
import { Card, Column, Heading } from '../ui';

/** The share of the window's height that a figure may take, so that the answer stays on screen. */
const FIGURE_HEIGHT_RATIO = 0.29;
const MIN_FIGURE_HEIGHT = 200;
const LARGE_MATH_SIZE = 32;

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
  const { mathSizes } = useTheme();
  const { height } = useWindowDimensions();
  const textAlign = isLarge ? 'center' : 'left';

  return (
    <Container $isLarge={isLarge}>
      <Column $gap="xs">
        {instruction && <Heading align={textAlign}>{instruction}</Heading>}
        <MathText message={item.prompt.text} variant={instruction ? 'body' : 'heading'} align={textAlign} />
      </Column>
      {item.prompt.math.map((line, index) => (
        <MathView key={index} math={line} size={isLarge ? LARGE_MATH_SIZE : mathSizes.prompt} align="center" />
      ))}
      {item.figure && (
        <Figure figure={item.figure} maxHeight={Math.max(MIN_FIGURE_HEIGHT, height * FIGURE_HEIGHT_RATIO)} />
      )}
    </Container>
  );
}

export default memo(PromptCard);
