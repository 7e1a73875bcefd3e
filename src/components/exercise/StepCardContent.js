import { useTheme } from 'styled-components/native';

import { translateMessage } from '../../locales';
import { speakMath, speakText } from '../../typesetting';
import { MathText, MathView } from '../math';

/** Returns the accessible name of the card at position number in Order steps or Find error. */
export function speakStepCard(card, number, t) {
  const sentence = card.text ? `${speakText(translateMessage(t, card.text), t)} ` : '';
  return t('exercise:choice.step', { number, content: sentence + speakMath(card.math, t) });
}

/** The sentence, if any, and the math of a card in Order steps or Find error. */
export default function StepCardContent({ card, previousMath }) {
  const { mathSizes } = useTheme();
  return (
    <>
      {card.text && <MathText message={card.text} variant="detail" color="textMuted" />}
      <MathView
        math={card.math}
        size={mathSizes.step}
        align="left"
        previousMath={previousMath}
        hasLeadingEquals={card.relation === 'equalValue'}
      />
    </>
  );
}
