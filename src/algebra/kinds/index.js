import { normalizeTree } from '../input/normalizeTree';
import { parseMath } from '../notation';
import equation from './equation';
import expression from './expression';
import interval from './interval';
import matrix from './matrix';
import solutionSet from './solutionSet';

/**
 * The rules of each typed answerKind:
 * - read(tree, item) returns an answer, whose values are all its expression trees, or null for a tree of another kind;
 * - getShape(answer) returns a primitive that is equal for answers with the same layout of members;
 * - areEqual, findFormFault and findNearMiss take (answer, expected, item); the last two return a hint or null.
 */
export const ANSWER_KINDS = { expression, number: expression, equation, solutionSet, interval, matrix };

/** Reads a canonical MathString as an answer of item.answerKind. Returns null or throws NotationError otherwise. */
export function readCanonicalAnswer(mathString, item) {
  return ANSWER_KINDS[item.answerKind].read(normalizeTree(parseMath(mathString), item.variables), item);
}
