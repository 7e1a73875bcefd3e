import {
  createEquivalentStep,
  createFraction,
  formatMath,
  formatScaled,
  formatSum,
  formatValue,
  reverseSymbol,
} from '../../toolkit';

// A relation is multiplier * |inner[0]x + inner[1]| + offset (symbol) total.

export const SHARED_STEPS = 'absolute-value:shared.steps';
export const SHARED_MISTAKES = 'absolute-value:shared.mistakes';

/** A negative coefficient is written last, as in 7 - 2x. */
export const isConstantFirst = ([coefficient]) => Number(coefficient) < 0;

export function formatInner(inner) {
  const terms = [formatScaled(inner[0], 'x'), inner[1]];
  return formatSum(isConstantFirst(inner) ? terms.reverse() : terms);
}

export const formatAbsolute = (inner) => formatMath`|${formatInner(inner)}|`;

/** Formats the left side of relation with operand in the position of its absolute value. */
export function formatLeftSide({ multiplier, offset }, operand) {
  const terms = [formatMath`${multiplier}${operand}`, offset];
  return formatSum(multiplier < 0 ? terms.reverse() : terms);
}

export function formatRelation(relation) {
  const { inner, symbol, total } = relation;
  return `${formatLeftSide(relation, formatAbsolute(inner))} ${symbol} ${formatValue(total)}`;
}

/** Returns the relation that becomes |inner| (symbol) bound once its absolute value is isolated. */
export function createRelation({ inner, symbol = '=', bound, multiplier = 1, offset = 0 }) {
  const total = createFraction(bound).mul(multiplier).add(offset);
  return { inner, multiplier, offset, total, symbol: multiplier < 0 ? reverseSymbol(symbol) : symbol };
}

/** Returns inner (symbol) value as a definition for solveLinear. */
export function createCase(inner, symbol, value) {
  return { left: inner, right: [0, value], symbol, isConstantFirst: isConstantFirst(inner) };
}

/** Draws inner with a coefficient above 1, and a bound that its absolute value reaches at two integers. */
export function drawIntegerEndpoints(random) {
  const coefficient = random.drawInteger(2, 5);
  const [first, second] = random.drawDistinct(2, -8, 8);
  const constant = (-coefficient * (first + second)) / 2;
  const bound = (coefficient * Math.abs(first - second)) / 2;
  const isUsable = constant !== 0 && Number.isInteger(constant) && Math.abs(constant) <= 20 && bound > 1;
  return isUsable ? { inner: [coefficient, constant], bound } : drawIntegerEndpoints(random);
}

/** Draws a bound that is usually positive, and otherwise one of the special cases: negative or 0. */
export function drawAnyBound(random) {
  const magnitude = random.drawInteger(2, 9);
  return random.drawBoolean(0.6) ? magnitude : random.drawMember([-magnitude, -magnitude, 0]);
}

function removeOffset(relation, makesMistake) {
  const { inner, multiplier, offset, total } = relation;
  if (offset === 0) return null;
  const values = { constant: Math.abs(offset), context: offset > 0 ? 'subtract' : 'add' };
  const term = formatMath`${Math.abs(multiplier)}${formatAbsolute(inner)}`;
  const combined = multiplier + offset;
  // Otherwise the slip leads to fractions that no learner would accept.
  const isTempting = multiplier < 0 && combined > 0 && total.divisible(combined);
  const combinesTerms = isTempting && makesMistake(`${SHARED_MISTAKES}.combineUnlikeTerms`, { offset, term });
  if (combinesTerms) return { next: { ...relation, multiplier: combined, offset: 0 }, values };
  const change = makesMistake(`${SHARED_MISTAKES}.keepOffsetSign`, values) ? offset : -offset;
  return { next: { ...relation, offset: 0, total: total.add(change) }, values };
}

function removeMultiplier(relation, makesMistake) {
  const { multiplier, symbol, total } = relation;
  if (multiplier === 1) return null;
  const reverses = multiplier < 0 && symbol !== '=';
  const keepsDirection = reverses && makesMistake(`${SHARED_MISTAKES}.keepDirection`, { multiplier });
  const nextSymbol = reverses && !keepsDirection ? reverseSymbol(symbol) : symbol;
  return {
    next: { ...relation, multiplier: 1, symbol: nextSymbol, total: total.div(multiplier) },
    values: { multiplier, context: reverses ? 'reverse' : undefined },
  };
}

/** Returns the steps that turn relation into |inner| (symbol) bound, with that symbol and its Fraction bound. */
export function isolateAbsoluteValue(initialRelation, makesMistake) {
  let relation = initialRelation;
  const steps = Object.entries({ removeOffset, removeMultiplier }).flatMap(([name, applyMove]) => {
    const move = applyMove(relation, makesMistake);
    if (!move) return [];
    relation = move.next;
    return [createEquivalentStep(`${SHARED_STEPS}.${name}`, formatRelation(relation), move.values)];
  });
  return { steps, symbol: relation.symbol, bound: relation.total };
}
