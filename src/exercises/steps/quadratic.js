import {
  createEquivalentStep,
  createFraction,
  createIrrational,
  formatAlternatives,
  formatMath,
  formatOperand,
  formatPolynomial,
  formatValue,
  getDenominator,
  getGcd,
  getNumerator,
  isPerfectSquare,
  sortAscending,
  splitRadicand,
} from '../toolkit';

// Each function solves ax^2 + bx + c = 0 for integer coefficients [a, b, c]; the caller shows that first line. It
// returns steps and the distinct roots in ascending order, each a Fraction or an irrational.

export const getDiscriminant = ([a, b, c]) => b * b - 4 * a * c;

/** Formats the factor with integer coefficients that is zero at root: 2x - 3 for 3/2. */
export function formatRootFactor(root, variable = 'x') {
  const fraction = createFraction(root);
  return formatMath`${getDenominator(fraction)}${variable} - ${getNumerator(fraction)}`;
}

function getDistinctRoots([first, second]) {
  return first.equals(second) ? [first] : sortAscending([first, second]);
}

function getRationalRoots([a, b], discriminant) {
  return getDistinctRoots([-1, 1].map((sign) => createFraction(-b + sign * Math.sqrt(discriminant), 2 * a)));
}

function getFactoringSentence([a, b, c], roots, variable) {
  if (c === 0) return ['factorCommon', { variable }];
  if (b === 0) return ['factorSquares', {}];
  if (roots.length === 1) return ['factorSquare', {}];
  if (a !== 1) return ['factorGeneral', { leadingTerm: formatMath`${a}${variable}^2`, constant: c }];
  return ['factorMonic', { first: roots[0].neg(), second: roots[1].neg(), sum: b, product: c }];
}

const negateRoots = (values) => values.map((value) => value.neg());

/** Returns the steps up to the factored equation, and the root of each distinct factor in the order shown. */
export function factorQuadratic(coefficients, makesMistake, { variable = 'x' } = {}) {
  const divisor = getGcd(...coefficients) * Math.sign(coefficients[0]);
  const reduced = coefficients.map((coefficient) => coefficient / divisor);
  const trueRoots = getRationalRoots(reduced, getDiscriminant(reduced));
  const middleTerm = formatMath`${reduced[1]}${variable}`;
  const swapsSigns = reduced[1] !== 0 && makesMistake('quadratic:mistakes.swapFactorSigns', { middleTerm });
  const factorRoots = swapsSigns ? negateRoots(trueRoots) : trueRoots;
  // A bare variable reads better as the first factor: x(x + 3).
  const orderedRoots = factorRoots[1]?.equals(0) ? [...factorRoots].reverse() : factorRoots;
  const [first, second] = orderedRoots.map((root) => formatRootFactor(root, variable));
  const product = second ? formatMath`${first}${second}` : formatMath`${first}^2`;

  const [sentenceName, sentenceValues] = getFactoringSentence(reduced, factorRoots, variable);
  const steps = [
    divisor !== 1 &&
      createEquivalentStep('quadratic:steps.divide', `${formatPolynomial(reduced, variable)} = 0`, { divisor }),
    createEquivalentStep(`quadratic:steps.${sentenceName}`, `${product} = 0`, sentenceValues),
  ];
  return { steps: steps.filter(Boolean), roots: orderedRoots };
}

/** Solves by factoring. The discriminant must be a perfect square. */
export function solveByFactoring(coefficients, makesMistake, { variable = 'x' } = {}) {
  const { steps: factoringSteps, roots: factorRoots } = factorQuadratic(coefficients, makesMistake, { variable });
  const factors = factorRoots.map((root) => formatRootFactor(root, variable));
  const exampleRoot = factorRoots.find((root) => !root.equals(0)) ?? factorRoots[0];
  const copiesSigns =
    coefficients[1] !== 0 &&
    makesMistake('quadratic:mistakes.copyFactorSigns', {
      equation: formatMath`${formatRootFactor(exampleRoot, variable)} = 0`,
      solution: formatMath`${variable} = ${exampleRoot}`,
    });
  const roots = sortAscending(copiesSigns ? negateRoots(factorRoots) : factorRoots);

  const context = factors.length === 1 ? 'single' : undefined;
  const steps = [
    ...factoringSteps,
    createEquivalentStep('quadratic:steps.zeroProduct', factors.map((factor) => `${factor} = 0`).join(' or '), {
      context,
    }),
    createEquivalentStep('quadratic:steps.solveFactors', formatAlternatives(roots, variable), { variable, context }),
  ];
  return { steps, roots };
}

/**
 * Returns the roots (offset ± sqrt(radicand)) / denominator in lowest terms for integer arguments, with combined,
 * their MathString with ±. A negative radicand gives complex roots, whose value is NaN.
 */
export function createConjugateRoots(offset, radicand, denominator) {
  const { outside, inside } = splitRadicand(Math.abs(radicand));
  const divisor = getGcd(offset, outside, denominator) * Math.sign(denominator);
  const [center, multiplier, scale] = [offset / divisor, Math.abs(outside / divisor), denominator / divisor];
  const radical = formatMath`sqrt(${inside})`;

  function formatRoot(sign) {
    if (radicand > 0 && center === 0) return formatMath`${sign}${formatMath`${multiplier}${radical}/${scale}`}`;
    if (radicand > 0) return formatMath`(${center} ${sign} ${multiplier}${radical})/${scale}`;
    const part = createFraction(multiplier, scale);
    const magnitude = inside === 1 ? part : formatMath`${getNumerator(part)}${radical}/${getDenominator(part)}`;
    return formatMath`${createFraction(center, scale)} ${sign} ${magnitude}i`;
  }
  const getValue = (sign) => (center + sign * multiplier * Math.sqrt(inside * Math.sign(radicand))) / scale;
  return {
    combined: formatRoot('±'),
    roots: [createIrrational(formatRoot('-'), getValue(-1)), createIrrational(formatRoot('+'), getValue(1))],
  };
}

function simplifyFormula({ offset, discriminant, denominator }, { variable, isComplex }) {
  const createLine = (name, numerator, values) =>
    createEquivalentStep(`quadratic:steps.${name}`, formatMath`${variable} = (${numerator})/${denominator}`, values);
  if (discriminant < 0 && !isComplex) {
    return { steps: [createEquivalentStep('quadratic:steps.noRealRoots', '{}', { discriminant })], roots: [] };
  }
  if (isPerfectSquare(discriminant)) {
    const squareRoot = Math.sqrt(discriminant);
    const roots = getDistinctRoots([-1, 1].map((sign) => createFraction(offset + sign * squareRoot, denominator)));
    const context = roots.length === 1 ? 'single' : undefined;
    const steps = [
      createLine('evaluateRoot', formatMath`${offset} ± ${formatValue(squareRoot)}`, { discriminant, squareRoot }),
      createEquivalentStep('quadratic:steps.splitRoots', formatAlternatives(roots, variable), { context }),
    ];
    return { steps, roots };
  }
  const radical = createConjugateRoots(0, discriminant, 1).roots[1];
  const { combined, roots } = createConjugateRoots(offset, discriminant, denominator);
  const lastStepName = discriminant > 0 ? 'cancelCommonFactor' : 'reduce';
  const steps = [
    createLine('simplifyRoot', formatMath`${offset} ± ${radical}`, { discriminant, radical }),
    createEquivalentStep(`quadratic:steps.${lastStepName}`, `${variable} = ${combined}`, { denominator }),
  ];
  return { steps, roots };
}

/** Returns the steps up to (offset ± sqrt(discriminant)) / denominator, and those three integers as formula. */
export function substituteIntoFormula([a, b, c], makesMistake, variable = 'x') {
  const keepsSign = b !== 0 && makesMistake('quadratic:mistakes.keepSignOfB', { b, opposite: -b });
  const omitsTwo = makesMistake('quadratic:mistakes.omitTwo', { denominator: 2 * a });
  const productMath = formatMath`4(${a})(${c})`;
  const flipsProduct =
    c !== 0 && makesMistake('quadratic:mistakes.flipProductSign', { product: `-${productMath} = ${-4 * a * c}` });

  const product = flipsProduct ? 4 * a * c : -4 * a * c;
  const formula = { offset: keepsSign ? b : -b, discriminant: b * b + product, denominator: omitsTwo ? a : 2 * a };
  const createLine = (name, offset, radicand, denominator) =>
    createEquivalentStep(
      `quadratic:steps.${name}`,
      formatMath`${variable} = (${offset} ± sqrt(${radicand}))/${denominator}`,
      { a, b, c, variable },
    );
  const steps = [
    createLine(
      'substitute',
      keepsSign ? formatValue(b) : `-${formatOperand(b)}`,
      `${formatOperand(b)}^2 - ${productMath}`,
      omitsTwo ? formatValue(a) : formatMath`2(${a})`,
    ),
    createLine('evaluateDiscriminant', formula.offset, formula.discriminant, formula.denominator),
  ];
  return { steps, formula };
}

/** Solves with the quadratic formula. Without isComplex, a negative discriminant gives no roots. */
export function solveByFormula(coefficients, makesMistake, { variable = 'x', isComplex = false } = {}) {
  const { steps, formula } = substituteIntoFormula(coefficients, makesMistake, variable);
  const simplified = simplifyFormula(formula, { variable, isComplex });
  return { steps: [...steps, ...simplified.steps], roots: simplified.roots };
}

/** Solves by factoring where the roots are rational, and with the formula otherwise. */
export function solveQuadratic(coefficients, makesMistake, options) {
  const solve = isPerfectSquare(getDiscriminant(coefficients)) ? solveByFactoring : solveByFormula;
  return solve(coefficients, makesMistake, options);
}
