import {
  chooseBreaks,
  continueLine,
  findBreaks,
  getNarrowestWidth,
  splitAtBreaks,
  stackLines,
} from './formula/breakLines';
import { buildMathTree } from './formula/buildMathTree';
import { markChanges } from './formula/markChanges';
import { parseFormula } from './formula/parseFormula';
import { layoutWholeTree } from './layout/layoutMathTree';
import { createOperator, createRow } from './mathTree';
import { memoize } from './memoize';

const CACHE_SIZE = 200;

/** A formula inside a sentence stays in one piece up to this width. */
const MAX_FRAGMENT_WIDTH_EM = 10;

/** Returns { tree, breaks, layout } for mathString on a single line. */
const typesetLine = memoize((mathString, { language = 'en', isDisplay = true, previousMath, hasLeadingEquals }) => {
  const formula = parseFormula(mathString);
  const markedFormula = previousMath ? markChanges(formula, parseFormula(previousMath)) : formula;
  const body = buildMathTree(markedFormula, { language, isDisplay });
  const { tree, breaks } = findBreaks(hasLeadingEquals ? createRow([createOperator('='), body]) : body);
  return { tree, breaks, layout: layoutWholeTree(tree, { isDisplay }) };
}, CACHE_SIZE);

const typesetLines = memoize((mathString, options, breaks) => {
  const { isDisplay = true } = options;
  return layoutWholeTree(stackLines(typesetLine(mathString, options).tree, breaks, isDisplay), { isDisplay });
}, CACHE_SIZE);

/**
 * Returns the layout of mathString, or throws NotationError. options is { language = 'en', isDisplay = true,
 * maxWidthEm, previousMath, hasLeadingEquals }. The layout exceeds maxWidthEm only if it cannot wrap any narrower.
 * What differs from previousMath has the highlight role.
 */
export function typesetMath(mathString, { maxWidthEm = Infinity, ...options } = {}) {
  const line = typesetLine(mathString, options);
  const breaks = line.layout.width > maxWidthEm ? chooseBreaks(line, maxWidthEm) : [];
  return breaks.length === 0 ? line.layout : typesetLines(mathString, options, breaks);
}

/** Returns the narrowest width in em to which typesetMath can wrap mathString, rounded up. It costs one layout. */
export function getMinimumWidthEm(mathString, options = {}) {
  return getNarrowestWidth(typesetLine(mathString, options));
}

/** Returns inline layouts that form mathString when set side by side. A sentence may wrap between them. */
export const typesetFragments = memoize((mathString, language) => {
  const line = typesetLine(mathString, { language, isDisplay: false });
  if (line.layout.width <= MAX_FRAGMENT_WIDTH_EM) return [line.layout];
  return splitAtBreaks(line.tree, chooseBreaks(line, MAX_FRAGMENT_WIDTH_EM)).map((fragment, index) =>
    layoutWholeTree(index === 0 ? fragment : continueLine(fragment), { isDisplay: false }),
  );
}, CACHE_SIZE);
