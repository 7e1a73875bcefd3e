import styled from 'styled-components/native';

import AppText from '../ui/AppText';

const DIAMETER = 26;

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

const Circle = styled.View(({ theme, $tone, $isFilled }) => ({
  width: DIAMETER,
  height: DIAMETER,
  borderRadius: DIAMETER / 2,
  alignItems: 'center',
  justifyContent: 'center',
  backgroundColor: $isFilled ? theme.tones[$tone].color : theme.tones[$tone].tint,
}));
