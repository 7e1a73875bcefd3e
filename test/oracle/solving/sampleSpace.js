import { getChildren, someNode } from '../../../src/algebra/notation';
import { createScalar, toInteger } from '../arithmetic/numbers';
import { evaluateNode } from '../evaluation/compileExpression';
import { getAllVariables, getVariables, hasImaginaryUnit, isConstruct, memoizeByObject } from '../evaluation/nodes';

// Multiples of irrational increments spread evenly and never meet a textbook's special values.
const INCREMENTS = [5, 2, 3, 7, 11, 13, 19, 23].map((prime) => ((Math.sqrt(prime) - 1) / (prime === 5 ? 2 : 1)) % 1);
const COMPLEX_VARIABLES = ['z', 'w'];
const INTEGER_SAMPLE_COUNT = 12;

function getIntegerOperands(node) {
  if (node.isSequence || isConstruct(node, 'binom')) return node.args;
  if (isConstruct(node, 'sum')) return node.args.slice(1, 3);
  if (node.type === 'postfix' && node.operator === '!') return [node.operand];
  const hasVariableExponent = node.type === 'power' && getVariables(node.exponent).length > 0;
  const hasNegativeBase =
    hasVariableExponent && getVariables(node.base).length === 0 && !isPositive(evaluateNode(node.base));
  return hasNegativeBase ? [node.exponent] : [];
}

const isPositive = ({ re, im }) => re > 0 && im === 0;

function listIntegerVariables(node) {
  if (getVariables(node).length === 0) return [];
  return [...getAllVariables(getIntegerOperands(node)), ...getChildren(node).flatMap(listIntegerVariables)];
}

const getIntegerVariables = memoizeByObject(listIntegerVariables);
const hasConjugate = memoizeByObject((node) => someNode(node, (child) => isConstruct(child, 'overline')));

/** Describes the values over which the free variables of nodes range. */
export function createSampleSpace(nodes, { domainHints, isComplex }) {
  const variables = getAllVariables(nodes).sort();
  const hints = [domainHints ?? []].flat();
  const hasIntegerHint = hints.includes('positiveInteger');
  return {
    variables,
    integerVariables: hasIntegerHint
      ? variables.filter((name) => /^[nk]$/.test(name))
      : nodes.flatMap((node) => getIntegerVariables(node)),
    isPositive: hints.includes('positive'),
    isComplex: Boolean(isComplex) || nodes.some((node) => hasImaginaryUnit(node) || hasConjugate(node)),
  };
}

export function isInSampleSpace(point, { variables, integerVariables, isPositive: isPositiveOnly }) {
  return variables.every((name) =>
    integerVariables.includes(name) ? toInteger(point[name]) >= 1 : !isPositiveOnly || isPositive(point[name]),
  );
}

/** Returns the generic point number sampleIndex of space. Later points lie farther from the origin. */
export function createSamplePoint(space, sampleIndex) {
  const point = { isComplex: space.isComplex };
  const radius = Math.min(4 + sampleIndex, 30);
  space.variables.forEach((name, variableIndex) => {
    const fraction =
      (0.2137 * (variableIndex + 1) + (sampleIndex + 1) * INCREMENTS[variableIndex % INCREMENTS.length]) % 1;
    if (space.integerVariables.includes(name)) {
      point[name] = createScalar(
        1 + (variableIndex === 0 ? sampleIndex % INTEGER_SAMPLE_COUNT : Math.floor(fraction * INTEGER_SAMPLE_COUNT)),
      );
    } else {
      const imaginaryPart = space.isComplex && COMPLEX_VARIABLES.includes(name) ? 0.3 + fraction ** 2 : 0;
      point[name] = createScalar(radius * (space.isPositive ? fraction : 2 * fraction - 1), imaginaryPart);
    }
  });
  return point;
}
