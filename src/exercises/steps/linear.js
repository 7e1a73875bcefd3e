import {
  createEquivalentStep,
  createFraction,
  formatMath,
  formatOperand,
  formatScaled,
  formatSum,
  formatValue,
  holdsRelation,
  isInteger,
  reverseSymbol,
} from '../toolkit';

// A relation is ax + b (symbol) cx + d with Fraction coefficients. Each move takes one and returns null if it does not
// apply, or the next relation with the name and values of its sentence and a formatter of the unevaluated work.

function formatSide(coefficient, constant, { variable, isConstantFirst }) {
  const terms = [formatScaled(coefficient, variable), constant];
  return formatSum(isConstantFirst ? terms.reverse() : terms);
}

const formatLeftSide = (relation) => formatSide(relation.a, relation.b, relation);
const formatRightSide = (relation) => formatSide(relation.c, relation.d, relation);
const formatRelation = (relation) => `${formatLeftSide(relation)} ${relation.symbol} ${formatRightSide(relation)}`;

/** Formats relation with leftTerm and rightTerm added to its sides, unevaluated. */
function formatAddition(relation, leftTerm, rightTerm) {
  return formatMath`${formatLeftSide(relation)} + ${leftTerm} ${relation.symbol} ${formatRightSide(relation)} + ${rightTerm}`;
}

function swapSides(relation) {
  const { a, b, c, d, symbol } = relation;
  if (!a.equals(0) || c.equals(0)) return null;
  return {
    next: { ...relation, a: c, b: d, c: a, d: b, symbol: reverseSymbol(symbol) },
    name: symbol === '=' ? 'swapSides' : 'swapInequalitySides',
  };
}

function collectVariableTerms(relation, makesMistake) {
  const { a, c, variable } = relation;
  if (c.equals(0)) return null;
  const values = { term: formatScaled(c.abs(), variable), signedTerm: formatScaled(c, variable), variable };
  const context = c.gt(0) ? 'subtract' : 'add';
  const change = makesMistake('linear:mistakes.keepVariableSign', { ...values, context }) ? c : c.neg();
  return {
    next: { ...relation, a: a.add(change), c: createFraction(0) },
    name: 'collectVariableTerms',
    values: { ...values, context },
    formatWork: () => formatAddition(relation, formatScaled(change, variable), formatScaled(c.neg(), variable)),
  };
}

function moveConstant(relation, makesMistake) {
  const { a, b, d, variable, isDetailed } = relation;
  if (b.equals(0) || a.equals(0)) return null;
  const values = { constant: b.abs(), variable, context: b.gt(0) ? 'subtract' : 'add' };
  const change = makesMistake('linear:mistakes.keepConstantSign', values) ? b : b.neg();
  const sum = d.add(change);
  const flipsSign =
    isDetailed &&
    !d.equals(0) &&
    makesMistake('linear:mistakes.flipSumSign', { sum: formatMath`${d} + ${change} = ${sum}` });
  return {
    next: { ...relation, b: createFraction(0), d: flipsSign ? sum.neg() : sum },
    name: 'moveConstant',
    values,
    formatWork: () => formatAddition(relation, b.neg(), change),
  };
}

function getDivisor({ a, d }, makesMistake) {
  if (d.equals(0)) return a;
  if (a.lt(0) && makesMistake('linear:mistakes.dropCoefficientSign', { coefficient: a })) return a.abs();
  const values = { coefficient: a, reciprocal: a.inverse(), context: isInteger(a) ? 'integer' : 'fraction' };
  return !a.abs().equals(1) && makesMistake('linear:mistakes.multiplyByCoefficient', values) ? a.inverse() : a;
}

function formatDivision({ a, d, variable }, divisor, symbol) {
  const term = formatScaled(a, variable);
  const left = isInteger(a) ? formatMath`${term}/${a}` : formatMath`${a.inverse()} * ${term}`;
  const right = isInteger(divisor)
    ? formatMath`${d}/${divisor}`
    : formatMath`${divisor.inverse()} * ${formatOperand(d)}`;
  return `${left} ${symbol} ${right}`;
}

function removeCoefficient(relation, makesMistake) {
  const { a, d, symbol, variable, isDetailed } = relation;
  if (a.equals(0) || a.equals(1)) return null;
  const reverses = a.lt(0) && reverseSymbol(symbol) !== symbol;
  const keepsDirection = reverses && makesMistake('linear:mistakes.keepDirection', { coefficient: a });
  const nextSymbol = reverses && !keepsDirection ? reverseSymbol(symbol) : symbol;
  const divisor = getDivisor(relation, makesMistake);
  const quotient = d.div(divisor);
  const subtracts =
    isDetailed &&
    isInteger(a) &&
    makesMistake('linear:mistakes.subtractCoefficient', { coefficient: a, term: formatScaled(a, variable), variable });
  const value = subtracts ? d.sub(a) : quotient;
  const flipsSign = isDetailed && makesMistake('linear:mistakes.flipQuotientSign', { quotient });
  return {
    next: { ...relation, a: createFraction(1), d: flipsSign ? value.neg() : value, symbol: nextSymbol },
    name: isInteger(a) ? 'divide' : 'multiplyByReciprocal',
    values: { coefficient: a, reciprocal: a.inverse(), variable, context: reverses ? 'reverse' : undefined },
    formatWork: () =>
      subtracts
        ? formatMath`${variable} ${nextSymbol} ${formatValue(d)} - ${formatOperand(a)}`
        : formatDivision(relation, divisor, nextSymbol),
  };
}

const MOVES = { swapSides, collectVariableTerms, moveConstant, removeCoefficient };

function createRelation({ left, right, symbol = '=', variable = 'x', ...options }) {
  const [a, b, c, d] = [...left, ...right].map((coefficient) => createFraction(coefficient));
  return { a, b, c, d, symbol, variable, ...options };
}

/** Formats the equation or inequality that solveLinear starts from for definition. */
export function formatLinear(definition) {
  return formatRelation(createRelation(definition));
}

function getOutcome({ a, b, d, symbol }) {
  const hasVariable = !a.equals(0);
  return { value: hasVariable ? d : null, symbol, isAlwaysTrue: !hasVariable && holdsRelation(b, symbol, d) };
}

/**
 * Solves left[0]x + left[1] (symbol) right[0]x + right[1], an equation or an inequality. The caller shows that first
 * line. isDetailed writes each operation on both sides before evaluating it, for learners who are new to it.
 * isConstantFirst writes 9 - 2x instead of -2x + 9.
 * Returns steps, the final symbol and its Fraction value, which is null when the variable cancels; isAlwaysTrue then
 * tells all numbers from none.
 */
export function solveLinear(definition, makesMistake) {
  let relation = createRelation(definition);
  const steps = Object.values(MOVES).flatMap((applyMove) => {
    const move = applyMove(relation, makesMistake);
    if (!move) return [];
    relation = move.next;
    const name = `linear:steps.${move.name}`;
    if (!relation.isDetailed || !move.formatWork)
      return [createEquivalentStep(name, formatRelation(relation), move.values)];
    return [
      createEquivalentStep(name, move.formatWork(), move.values),
      createEquivalentStep('linear:steps.simplify', formatRelation(relation)),
    ];
  });
  return { steps, ...getOutcome(relation) };
}

/**
 * Solves several definitions, as solveLinear takes them, side by side in lines joined by connective (or, and).
 * Returns steps and one outcome per definition.
 */
export function solveLinearCases(definitions, makesMistake, connective = 'or') {
  let relations = definitions.map(createRelation);
  const steps = Object.entries(MOVES).flatMap(([moveName, applyMove]) => {
    const moves = relations.map((relation) => applyMove(relation, makesMistake));
    if (!moves.some(Boolean)) return [];
    relations = relations.map((relation, index) => moves[index]?.next ?? relation);
    const math = relations.map(formatRelation).join(` ${connective} `);
    const sentences = new Set(moves.map((move) => move && `${move.name} ${Object.values(move.values ?? {})}`));
    if (sentences.size === 1) return [createEquivalentStep(`linear:steps.${moves[0].name}`, math, moves[0].values)];
    const context = moves.some((move) => move?.values?.context === 'reverse') ? 'reverse' : undefined;
    return [createEquivalentStep(`linear:cases.${moveName}`, math, { variable: relations[0].variable, context })];
  });
  return { steps, outcomes: relations.map(getOutcome) };
}
