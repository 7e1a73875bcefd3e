import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import useIsShortScreen from '../../hooks/useIsShortScreen';
import { translateMessage } from '../../locales';
import Figure from '../charts/Figure';
import { MathText, MathView } from '../math';
import { Card, Column, Heading } from '../ui';

/** The share of the window's height that a figure may take, so that the answer stays on screen. */
const FIGURE_HEIGHT_RATIO = 0.29;
const MIN_FIGURE_HEIGHT = 200;
const DENSE_FIGURE_HEIGHT_RATIO = 0.25;
const DENSE_MATH_SIZE = 18;
/** The limits above the keypad, where a sheet offers the problem at full size. */
const MAX_DENSE_FONT_SCALE = 1.3;
const MIN_DENSE_FIGURE_SCALE = 0.72;
const LARGE_MATH_SIZE = 32;
/** The longest MathString that stays on one line at LARGE_MATH_SIZE. */
const MAX_LARGE_MATH_LENGTH = 18;
/** Prompt math is large already: the text size setting stops enlarging it here. */
const MAX_SCALED_MATH_SIZE = 40;
/** A longer text, such as a word problem, is a paragraph and not a heading. */
const MAX_HEADING_LENGTH = 110;
const TEXT_VARIANTS = {
  heading: { regular: 'heading', dense: 'label' },
  paragraph: { regular: 'body', dense: 'detail' },
};

const Container = styled(Card)`
  flex-grow: ${({ $isLarge }) => ($isLarge ? 1 : 0)};
  justify-content: center;
  gap: ${({ theme, $isDense }) => theme.spacing[$isDense ? 'xs' : 'md']}px;
  ${({ theme: { spacing }, $isDense }) => $isDense && `padding: ${spacing.sm}px ${spacing.md}px;`}
`;

/** Returns whether item has a figure, a system or a matrix, which leave little of a short screen to the choices. */
function isTallPrompt({ figure, prompt }) {
  return Boolean(figure) || prompt.math.some((line) => /system|\[\[/.test(line));
}

/**
 * The problem of an item: its sentence, math and figure. instruction is a mode's task, shown above
 * the problem. isLarge centers the problem in all the height that the parent offers. density "dense" uses
 * smaller type and a smaller figure, "regular" does not, and "auto" is dense for a tall problem on a short screen.
 */
function PromptCard({ item, instruction, isLarge = false, density = 'auto' }) {
  const { t } = useTranslation();
  const { mathSizes } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const isShortScreen = useIsShortScreen();
  const isDense = density === 'auto' ? isShortScreen && isTallPrompt(item) : density === 'dense';
  const text = translateMessage(t, item.prompt.text);
  const hasLargeMath = isLarge && item.prompt.math.every((line) => line.length <= MAX_LARGE_MATH_LENGTH);
  const regularMathSize = hasLargeMath ? LARGE_MATH_SIZE : mathSizes.prompt;
  const maxFontScale = density === 'dense' ? MAX_DENSE_FONT_SCALE : undefined;
  const maxScaledMathSize = maxFontScale ? DENSE_MATH_SIZE * maxFontScale : MAX_SCALED_MATH_SIZE;
  const mathSize = Math.min(isDense ? DENSE_MATH_SIZE : regularMathSize, maxScaledMathSize / fontScale);
  const figureHeight = isDense
    ? height * DENSE_FIGURE_HEIGHT_RATIO
    : Math.max(MIN_FIGURE_HEIGHT, height * FIGURE_HEIGHT_RATIO);
  const textVariants = TEXT_VARIANTS[instruction || text.length > MAX_HEADING_LENGTH ? 'paragraph' : 'heading'];
  const textAlign = isLarge ? 'center' : 'left';

  return (
    <Container $isLarge={isLarge} $isDense={isDense}>
      <Column $gap="xs">
        {instruction && <Heading align={textAlign}>{instruction}</Heading>}
        <MathText
          variant={isDense ? textVariants.dense : textVariants.regular}
          maxFontSizeMultiplier={maxFontScale}
          align={textAlign}
        >
          {text}
        </MathText>
      </Column>
      {item.prompt.math.map((line, index) => (
        <MathView key={index} math={line} size={mathSize} align="center" />
      ))}
      {item.figure && (
        <Figure
          figure={item.figure}
          maxHeight={figureHeight}
          minScale={density === 'dense' ? MIN_DENSE_FIGURE_SCALE : 1}
        />
      )}
    </Container>
  );
}

export default memo(PromptCard);
