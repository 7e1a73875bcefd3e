import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { MathText, MathView } from '../math';
import { AppText, Column, Row } from '../ui';
import { describeExpectedAnswer } from './feedbackText';
import StepCardContent from './StepCardContent';
import StepNumber from './StepNumber';

/** The longest MathString that fits beside its label on a 320-point screen at the default text size. */
const MAX_INLINE_LENGTH = 18;

const Box = styled(Column)`
  padding: ${({ theme }) => theme.spacing.md}px;
  border-radius: ${({ theme }) => theme.radii.card}px;
  background-color: ${({ theme, $tone }) => ($tone ? theme.tones[$tone].tint : theme.colors.surface)};
`;

/** The right answer of item, on white or on tone's tint. */
export default function ExpectedAnswer({ item, tone }) {
  const { t } = useTranslation();
  const { mathSizes } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { label, text, math, cards = [] } = describeExpectedAnswer(t, item);
  const isInline = math !== undefined && math.length * fontScale <= MAX_INLINE_LENGTH;
  const isNumbered = cards.length > 1;

  return (
    <Box $gap={isNumbered ? 'sm' : 'xs'} $tone={tone}>
      <Row>
        <AppText variant="label" color="textMuted">
          {label}
        </AppText>
        {isInline && <MathView math={math} size={mathSizes.answer} align="right" style={{ flex: 1 }} />}
      </Row>
      {math && !isInline && <MathView math={math} size={mathSizes.answer} />}
      {text && <MathText variant="bodyStrong">{text}</MathText>}
      {cards.map((card, index) => (
        <Row key={index} $gap="md">
          {isNumbered && <StepNumber number={index + 1} />}
          <Column $fill $gap="xs">
            <StepCardContent card={card} previousMath={item.cards[item.errorStepIndex]?.math} />
          </Column>
        </Row>
      ))}
    </Box>
  );
}
