import { createEquivalentStep, formatMath, formatPolynomial, multiplyPolynomials } from '../../toolkit';

// A situation has a name, the values that its prompt shows, and buildModel(makesMistake). A model is an equation in x
// whose sides come to the polynomial left and the number right, after rewritingStep if it has one. expansionName names
// the step that gets there, if it is not a distribution. difference is set where the story has a second quantity,
// x + difference.

/** Returns the model of x times (slope * x + difference) = total. */
function buildProductModel({ slope = 1, difference, total }, makesMistake) {
  const factor = formatPolynomial([slope, difference]);
  if (makesMistake('addInsteadOfMultiply', { total })) {
    return { equation: `x + (${factor}) = ${total}`, left: [slope + 1, difference], right: total };
  }
  return { equation: `x(${factor}) = ${total}`, left: [slope, difference, 0], right: total };
}

/** Returns the model of half of x(x + difference) = total. */
function buildHalfProductModel(difference, total) {
  const product = formatMath`x(x + ${difference})`;
  return {
    equation: `${product}/2 = ${total}`,
    rewritingStep: createEquivalentStep('clearDenominator', `${product} = ${2 * total}`),
    left: [1, difference, 0],
    right: 2 * total,
  };
}

export function createNumberPlusSquare(number) {
  const total = number + number ** 2;
  const buildModel = (makesMistake) =>
    makesMistake('doubleInsteadOfSquare')
      ? { equation: `x + 2x = ${total}`, left: [3, 0], right: total }
      : { equation: `x^2 + x = ${total}`, left: [1, 1, 0], right: total };
  return { name: 'numberPlusSquare', values: { total }, buildModel };
}

/** The story gives the difference and the product of two quantities. */
export function createProduct(name, smaller, difference) {
  const values = { difference, total: smaller * (smaller + difference) };
  return { name, values, difference, buildModel: (makesMistake) => buildProductModel(values, makesMistake) };
}

export function createConsecutiveIntegers(smaller) {
  const situation = createProduct('consecutiveIntegers', smaller, 1);
  return { ...situation, values: { total: situation.values.total } };
}

export function createSail(base, difference) {
  const total = (base * (base + difference)) / 2;
  if (!Number.isInteger(total)) return null;
  return {
    name: 'sail',
    values: { difference, total },
    difference,
    buildModel: () => buildHalfProductModel(difference, total),
  };
}

export function createRightTriangle(name, [shorterLeg, longerLeg, hypotenuse]) {
  const difference = longerLeg - shorterLeg;
  const buildModel = (makesMistake) =>
    makesMistake('addLegs')
      ? { equation: `x + (x + ${difference}) = ${hypotenuse}`, left: [2, difference], right: hypotenuse }
      : {
          equation: `x^2 + (x + ${difference})^2 = ${hypotenuse}^2`,
          rewritingStep: createEquivalentStep(
            'squareBinomial',
            formatMath`x^2 + x^2 + ${2 * difference}x + ${difference ** 2} = ${hypotenuse ** 2}`,
            { middleTerm: formatMath`${2 * difference}x` },
          ),
          expansionName: 'combineLikeTerms',
          left: [2, 2 * difference, difference ** 2],
          right: hypotenuse ** 2,
        };
  return { name, values: { difference, hypotenuse }, difference, buildModel };
}

/** The height, with gravity rounded to 10 m/s^2, is zero at landingTime and at -negativeTime. */
export function createBall(landingTime, negativeTime) {
  const left = multiplyPolynomials([-5], [1, -landingTime], [1, negativeTime]);
  const height = formatPolynomial(left);

  function buildModel(makesMistake) {
    const right = makesMistake('returnToStart') ? left[2] : 0;
    return { equation: `${height} = ${right}`, left, right };
  }

  return { name: 'ball', values: { height }, buildModel };
}

export function createTournament(teamCount) {
  const total = (teamCount * (teamCount - 1)) / 2;
  const buildModel = (makesMistake) =>
    makesMistake('twoTeamsPerGame')
      ? { equation: `x/2 = ${total}`, left: [1 / 2, 0], right: total }
      : buildHalfProductModel(-1, total);
  return { name: 'tournament', values: { total }, buildModel };
}

export function createBanner(width, difference) {
  const values = { difference, total: width * (2 * width + difference) };
  return {
    name: 'banner',
    values,
    buildModel: (makesMistake) => buildProductModel({ ...values, slope: 2 }, makesMistake),
  };
}

export function createBorder(name, { width, length, borderWidth }) {
  const innerArea = width * length;
  const total = (width + 2 * borderWidth) * (length + 2 * borderWidth) - innerArea;

  function buildModel(makesMistake) {
    const sideCount = makesMistake('borderOnOneSide') ? 1 : 2;
    return {
      equation: formatMath`(${width} + ${sideCount}x)(${length} + ${sideCount}x) = ${innerArea} + ${total}`,
      expansionName: 'multiplyBinomials',
      left: multiplyPolynomials([sideCount, width], [sideCount, length]),
      right: innerArea + total,
    };
  }

  return { name, values: { width, length, total }, buildModel };
}
