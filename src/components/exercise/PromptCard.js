import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import Figure from '../charts/Figure';
import MathText from '../math/MathText';
import MathView from '../math/MathView';
import AppText from '../ui/AppText';
import Card from '../ui/Card';

/** The share of the window's height that a figure may take, so that the answer stays in reach. */
const FIGURE_HEIGHT_RATIO = 0.3;
const MIN_FIGURE_HEIGHT = 190;
const LARGE_MATH_SIZE = 32;

/**
 * The problem of an item: its sentence, math and figure. instruction is a mode's task, shown above
 * the problem. isLarge centers the problem in all the height that the parent offers.
 */
function PromptCard({ item, instruction, isLarge = false }) {
  const theme = useTheme();
  const { height } = useWindowDimensions();
  const { text, math } = item.prompt;

  return (
    <Container $isLarge={isLarge}>
      {instruction && (
        <AppText variant="heading" accessibilityRole="header">
          {instruction}
        </AppText>
      )}
      <MathText
        message={text}
        variant={instruction ? 'body' : 'heading'}
        color={instruction ? 'textMuted' : 'text'}
        align={isLarge ? 'center' : 'left'}
      />
      {math.map((line, index) => (
        <MathView key={index} math={line} size={isLarge ? LARGE_MATH_SIZE : theme.mathSizes.prompt} align="center" />
      ))}
      {item.figure && (
        <Figure figure={item.figure} maxHeight={Math.max(MIN_FIGURE_HEIGHT, height * FIGURE_HEIGHT_RATIO)} />
      )}
    </Container>
  );
}

export default memo(PromptCard);

const Container = styled(Card)(({ theme, $isLarge }) => ({
  flexGrow: $isLarge ? 1 : 0,
  justifyContent: 'center',
  gap: theme.spacing.md,
  padding: theme.spacing.lg,
}));
