import { getKeyLabel } from '../../../src/editor';
import { getKeySequence } from '../../support/getKeySequence';

/** Clicks the keys keyIds on page's keypad, switching pages where a key is not shown. */
export async function pressKeys(page, keyIds, t) {
  const locateKey = (keyId) => page.getByRole('button', { name: getKeyLabel(keyId, t), exact: true });
  const pageSwitch = locateKey('more').or(locateKey('back'));
  await pageSwitch.waitFor();
  for (const keyId of keyIds) {
    if (!(await locateKey(keyId).isVisible())) await pageSwitch.click();
    await locateKey(keyId).click();
  }
}

/** Types mathString as the answer to item. It does not press Check. */
export function typeOnKeypad(page, mathString, item, t) {
  return pressKeys(page, getKeySequence(mathString, item), t);
}
