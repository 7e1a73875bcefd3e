import { formatRule } from '../../steps/substitution';
import { evaluatePolynomial, holdsRelation } from '../../toolkit';

// A piece is { rule, symbol, boundary }: the polynomial rule applies where x symbol boundary holds.

/** Returns the left and right pieces of a function. isLeftClosed gives boundary to the left one. */
export function createPieces([leftRule, rightRule], boundary, isLeftClosed) {
  return [
    { rule: leftRule, symbol: isLeftClosed ? '<=' : '<', boundary },
    { rule: rightRule, symbol: isLeftClosed ? '>' : '>=', boundary },
  ];
}

export const formatCondition = ({ symbol, boundary }, input = 'x') => `${input} ${symbol} ${boundary}`;

export function formatPiecewise(pieces) {
  const rows = pieces.map((piece) => `${formatRule(piece.rule)}, ${formatCondition(piece)}`);
  return `f(x) = piecewise(${rows.join(', ')})`;
}

/** Returns the piece whose condition input meets, and the other one. */
export function selectPieces([left, right], input) {
  return holdsRelation(input, left.symbol, left.boundary) ? [left, right] : [right, left];
}

export function evaluatePieces(pieces, input) {
  const [piece] = selectPieces(pieces, input);
  return evaluatePolynomial(piece.rule, input);
}

/** Draws two linear pieces with positive slopes and a jump between them. */
export function drawLinearPieces(random, boundary) {
  const rules = random.drawDistinct(2, 1, 5).map((slope) => [slope, random.drawSigned(1, 9)]);
  const [leftValue, rightValue] = rules.map((rule) => evaluatePolynomial(rule, boundary));
  return leftValue === rightValue
    ? drawLinearPieces(random, boundary)
    : createPieces(rules, boundary, random.drawBoolean());
}
