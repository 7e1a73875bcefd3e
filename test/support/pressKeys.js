import { fireEvent, screen } from '@testing-library/react-native';

import { getKeyLabel } from '../../src/editor';
import { getKeySequence } from './getKeySequence';

function queryKey(keyId, t) {
  return screen.queryByRole('button', { name: getKeyLabel(keyId, t) });
}

function getKeyOnOtherPage(keyId, t) {
  fireEvent.press(queryKey('more', t) ?? queryKey('back', t));
  return screen.getByRole('button', { name: getKeyLabel(keyId, t) });
}

/** Presses the keys keyIds on the rendered keypad, switching pages where a key is not shown. */
export function pressKeys(keyIds, t) {
  for (const keyId of keyIds) fireEvent.press(queryKey(keyId, t) ?? getKeyOnOtherPage(keyId, t));
}

/** Types mathString as the answer to item. It does not press Check. */
export function typeOnKeypad(mathString, item, t) {
  pressKeys(getKeySequence(mathString, item), t);
}
