import styled from 'styled-components/native';

import { AppText } from '../ui';

const DIAMETER = 26;

const Circle = styled.View`
  align-items: center;
  justify-content: center;
  width: ${DIAMETER}px;
  height: ${DIAMETER}px;
  border-radius: ${DIAMETER / 2}px;
  background-color: ${({ theme, $tone, $isFilled }) => theme.tones[$tone][$isFilled ? 'color' : 'tint']};
`;

/** A step's number in a circle of the tone's tint, or of its color when isFilled. */
export default function StepNumber({ number, tone = 'primary', isFilled = false }) {
  return (
    <Circle $tone={tone} $isFilled={isFilled}>
      <AppText variant="label" color={isFilled ? 'textInverse' : tone} maxFontSizeMultiplier={1.3}>
        {number}
      </AppText>
    </Circle>
  );
}
