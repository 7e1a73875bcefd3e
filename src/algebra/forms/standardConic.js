import { createHint } from '../createHint';
import { areExpressionsEqual } from '../equivalence';
import { findFirstResult, hasVariable } from '../nodes';
import { findSimplifiedFault } from './simplified';
import { findFractionFault } from './simplifiedFraction';
import { getBase, getTerms, hasValue, isNumber } from './terms';
import { getVariableFactor, isShiftedVariable, isSquare } from './vertex';

const isShiftedSquare = (factor) => isSquare(factor) && isShiftedVariable(factor.base);

/** A constant of a center form may be written as a square, as in = 5^2. */
function findNumberFault(node) {
  return findSimplifiedFault(isSquare(node) ? node.base : node, { allowsIdentities: true });
}

/** Accepts the denominators 1 and 9/4, which a simplified fraction may not have. */
function findSquaredTermFault(term) {
  const isPlainRatio = !term.hasNestedFraction && term.numerators.some(isNumber);
  return findFirstResult(term.factors, findNumberFault) ?? (isPlainRatio ? findFractionFault(term) : null);
}

function findCentralConicFault(sides, expectedSides) {
  const [variableSide, constantSide] = hasVariable(sides[0]) ? sides : [sides[1], sides[0]];
  const terms = getTerms(variableSide);
  const factors = terms.map(getVariableFactor);
  if (hasVariable(constantSide) || terms.length !== 2 || !factors.every(isSquare)) {
    return createHint('notCenterForm');
  }
  const scaledSquare = factors.find((factor) => !isShiftedSquare(factor));
  if (scaledSquare) return createHint('coefficientInSquare', { part: scaledSquare });
  if (!areExpressionsEqual(constantSide, expectedSides[1], {})) {
    return hasValue(expectedSides[1], 1)
      ? createHint('rightSideNotOne', { part: constantSide })
      : createHint('scaledCircle', { part: variableSide });
  }
  return findFirstResult(terms, findSquaredTermFault) ?? findNumberFault(constantSide);
}

function findParabolaFault(sides) {
  const squaredSide = sides.find(isShiftedSquare);
  const [term, ...otherTerms] = getTerms(sides.find((side) => side !== squaredSide));
  const linearFactor = otherTerms.length === 0 ? getVariableFactor(term) : sides.find((side) => side !== squaredSide);
  if (!squaredSide || !linearFactor || !isShiftedVariable(linearFactor)) return createHint('notParabolaForm');
  return findFirstResult([squaredSide, linearFactor].map(getBase), findNumberFault);
}

/** Requires the center form of a circle, ellipse or hyperbola, or (x - h)^2 = 4p(y - k), whichever expectedSides has. */
export function findStandardConicFault(sides, expectedSides) {
  return hasVariable(expectedSides[1]) ? findParabolaFault(sides) : findCentralConicFault(sides, expectedSides);
}
