import { useSyncExternalStore } from 'react';

import { AnswerField } from '../keypad';
import { Column } from '../ui';
import ParseErrorMessage from './ParseErrorMessage';

function getFieldStatus(feedback, hasParseError) {
  if (!feedback) return hasParseError ? 'parseError' : 'editing';
  return feedback.result === 'revealed' ? 'wrongForm' : feedback.result;
}

/** The answer field, and under it the parse error for as long as the text that caused it is unchanged. */
export default function AnswerInput({ editor, item, feedback, parseError, isDense }) {
  const hasParseError = useSyncExternalStore(
    editor.subscribe,
    () => parseError !== null && parseError.text === editor.getText(),
  );

  return (
    <Column $fill $gap="xs">
      <AnswerField editor={editor} item={item} status={getFieldStatus(feedback, hasParseError)} isDense={isDense} />
      {hasParseError && <ParseErrorMessage hint={parseError.hint} />}
    </Column>
  );
}
