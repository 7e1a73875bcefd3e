import { translateMessage } from '../../locales';

/** Returns a checker hint's translated title and detail. */
export function translateHint(t, { code, values }) {
  return {
    title: translateMessage(t, { key: `hints:${code}.title`, values }),
    detail: translateMessage(t, { key: `hints:${code}.detail`, values }),
  };
}

/** Returns the translated title and detail of feedback; detail is empty when there is nothing to add. */
export function translateFeedback(t, { result, hint, explanation, isSkipped }) {
  if (result === 'wrongForm') {
    const { title, detail } = translateHint(t, hint);
    return { title, detail: `${detail} ${t('exercise:feedback.noPenalty')}` };
  }
  const title = t(`exercise:feedback.${isSkipped ? 'skipped' : result}`);
  if (result === 'revealed') return { title, detail: t('exercise:feedback.revealedDetail') };
  if (explanation) return { title, detail: translateMessage(t, explanation) };
  return { title, detail: hint ? translateHint(t, hint).detail : '' };
}

/** Returns item's expected answer as a translated label and one of text, math or step cards. */
export function describeExpectedAnswer(t, item) {
  const label = t('exercise:feedback.answer');
  switch (item.answerKind) {
    case 'order':
      return { label: t('exercise:feedback.correctOrder'), cards: item.expected.map((index) => item.cards[index]) };
    case 'stepIndex':
      return {
        label: t('exercise:feedback.correction', { number: item.errorStepIndex + 1 }),
        cards: [item.correction],
      };
    case 'boolean':
      return { label, text: t(`exercise:choice.${item.expected}`) };
    case 'choice': {
      const option = item.options[item.correctOptionIndex];
      return typeof option === 'string' ? { label, math: option } : { label, text: translateMessage(t, option) };
    }
    default:
      return {
        label,
        math: item.answerPrefix ? `${item.answerPrefix} = ${item.expected}` : item.expected,
      };
  }
}
