import { createFunctionName, createScripts, layoutMathTree } from '../typesetting';
import { applyKey } from './applyKey';
import { createPlaceholder, layoutCell } from './layoutCell';
import { getDefinition } from './nodes';
import { createEditorState } from './state';

const layouts = new Map();

function createLayout(keyId) {
  const functionName = keyId !== 'square' && getDefinition(keyId).functionName;
  if (!functionName) return layoutCell(applyKey(createEditorState({}), keyId).cells[0], 0, 'en');
  const name = createFunctionName(functionName);
  return layoutMathTree(keyId === 'logBase' ? createScripts(name, { subscript: createPlaceholder() }) : name);
}

/** On a key a placeholder is part of the face, so it has the color of the other glyphs. */
function removeRoles(layout) {
  return { ...layout, paths: [{ role: 'base', d: layout.paths.map(({ d }) => d).join('') }] };
}

/** Returns the layout of what keyId inserts, for the face of its key. A logarithm is shown without its parenthesis. */
export function layoutKeyFace(keyId) {
  if (!layouts.has(keyId)) layouts.set(keyId, removeRoles(createLayout(keyId)));
  return layouts.get(keyId);
}
