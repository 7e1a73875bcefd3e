import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { MathText } from '../math';
import { AppText, Column, Row } from '../ui';
import { describeExpectedAnswer } from './feedbackText';
import StepCardContent from './StepCardContent';
import StepNumber from './StepNumber';

const Box = styled(Column)`
  padding: ${({ theme: { spacing } }) => `${spacing.sm}px ${spacing.md}px ${spacing.md}px`};
  border-radius: ${({ theme }) => theme.radii.card}px;
  background-color: ${({ theme, $tone }) => ($tone ? theme.tones[$tone].tint : theme.colors.surface)};
`;

/** The right answer of item, on white or on tone's tint. */
export default function ExpectedAnswer({ item, tone }) {
  const { t } = useTranslation();
  const { label, text, cards = [] } = describeExpectedAnswer(t, item);

  return (
    <Box $gap={cards.length > 1 ? 'sm' : 'xs'} $tone={tone}>
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
      {text && <MathText variant="bodyStrong">{text}</MathText>}
      {cards.map((card, index) => (
        <Row key={index} $gap="md">
          {cards.length > 1 && <StepNumber number={index + 1} />}
          <Column $fill $gap="xs">
            <StepCardContent card={card} previousMath={item.cards?.[item.errorStepIndex]?.math} />
          </Column>
        </Row>
      ))}
    </Box>
  );
}
