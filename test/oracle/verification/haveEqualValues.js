import { someNode } from '../../../src/algebra/notation';
import { isUndefined } from '../arithmetic/numbers';
import { areValuesEqual } from '../arithmetic/values';
import { compileExpression } from '../evaluation/compileExpression';
import { expandSigns } from '../evaluation/nodes';
import { getTestValues } from '../solving/criticalPoints';
import { createSamplePoint, createSampleSpace, isInSampleSpace } from '../solving/sampleSpace';

const REQUIRED_SAMPLE_COUNT = 12;
const MAX_SAMPLE_COUNT = 400;

// Logarithm laws widen the domain, and a JavaScript function or a sequence may be defined on only part of it.
const mayHaveNarrowerDomain = (node) => someNode(node, (child) => child.type === 'log' || child.type === 'call');

function haveEqualBranches(first, second, options) {
  const space = createSampleSpace([first, second], options);
  const [evaluateFirst, evaluateSecond] = [first, second].map((node) => compileExpression(node));
  const isAllowed = options.domain ? compileExpression(options.domain) : () => true;
  if (space.variables.length === 0) {
    const point = { isComplex: space.isComplex };
    return areValuesEqual(evaluateFirst(point), evaluateSecond(point));
  }

  let matchCount = 0;
  const agreesAt = (point, mayBeHole) => {
    if (!isInSampleSpace(point, space) || !isAllowed(point)) return true;
    const [a, b] = [evaluateFirst(point), evaluateSecond(point)];
    if (isUndefined(a) && isUndefined(b)) return true;
    if (isUndefined(a) || isUndefined(b)) return mayBeHole || mayHaveNarrowerDomain(isUndefined(a) ? first : second);
    matchCount += 1;
    return areValuesEqual(a, b);
  };

  const hasIntegerVariable = space.integerVariables.length > 0;
  for (let index = 0; index < MAX_SAMPLE_COUNT && matchCount < REQUIRED_SAMPLE_COUNT; index += 1) {
    if (!agreesAt(createSamplePoint(space, index), hasIntegerVariable)) return false;
  }
  if (space.variables.length === 1 && !hasIntegerVariable) {
    const [variable] = space.variables;
    const origin = { isComplex: space.isComplex };
    const { criticalValues, intervalValues } = getTestValues([first, second], variable, origin);
    const agreesAtAll = (values, mayBeHole) =>
      values.every((value) => agreesAt({ ...origin, [variable]: value }, mayBeHole));
    if (!agreesAtAll(criticalValues, true) || !agreesAtAll(intervalValues, false)) return false;
  }
  return matchCount > 0;
}

/** Whether two resolved expressions have the same values and, apart from holes and logarithms, the same domain. */
export function haveEqualValues(first, second, options) {
  const [firstBranches, secondBranches] = [expandSigns(first), expandSigns(second)];
  if (firstBranches.length === 1 && secondBranches.length === 1) return haveEqualBranches(first, second, options);
  const isCovered = (branches, others) => branches.every((a) => others.some((b) => haveEqualBranches(a, b, options)));
  return isCovered(firstBranches, secondBranches) && isCovered(secondBranches, firstBranches);
}
