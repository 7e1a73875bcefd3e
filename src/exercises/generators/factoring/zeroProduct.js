import {
  createConclusionStep,
  createEquivalentStep,
  createFraction,
  formatMath,
  formatPolynomial,
  formatSolutionSet,
} from '../../toolkit';

// A factor is [coefficient, constant]. An isolated equation, coefficient * x = value, is [coefficient, value].

const formatFactorEquation = (factor) => `${formatPolynomial(factor)} = 0`;
const formatIsolated = ([coefficient, value]) => formatMath`${coefficient}x = ${value}`;

function selectFactors(factors, makesMistake) {
  if (factors.length === 1) return factors;
  const [first, second] = factors;
  if (first[1] === 0) return makesMistake('omitZero', { factor: formatPolynomial(first) }) ? [second] : factors;
  return makesMistake('omitFactor', { equation: formatFactorEquation(second) }) ? [first] : factors;
}

function moveConstants(factors, makesMistake) {
  const lastIndex = factors.length - 1;
  const [lastCoefficient, lastConstant] = factors[lastIndex];
  const values = {
    equation: formatFactorEquation(factors[lastIndex]),
    result: formatIsolated([lastCoefficient, -lastConstant]),
  };
  const copiesAllSigns = makesMistake('copySigns', values);
  const copiesLastSign = lastIndex > 0 && factors[0][1] !== 0 && makesMistake('copyOneSign', values);
  return factors.map(([coefficient, constant], index) => {
    const keepsSign = copiesAllSigns || (copiesLastSign && index === lastIndex);
    return [coefficient, keepsSign ? constant : -constant];
  });
}

function divideByCoefficients(equations, makesMistake) {
  return equations.map(([coefficient, value]) => {
    const root = createFraction(value, coefficient);
    if (coefficient === 1) return root;
    const values = { equation: formatIsolated([coefficient, value]), coefficient, root };
    if (value === 0) return makesMistake('coefficientAsRoot', values) ? createFraction(-coefficient) : root;
    if (makesMistake('skipDivision', values)) return createFraction(value);
    return makesMistake('invertFraction', values) ? root.inverse() : root;
  });
}

/** Shows isolated equations and solves them. */
export function solveIsolated(equations, makesMistake) {
  const roots = divideByCoefficients(equations, makesMistake);
  const addsOpposite = roots.length === 1 && makesMistake('addOpposite', { root: roots[0] });
  const answer = formatSolutionSet(addsOpposite ? [roots[0], roots[0].neg()] : roots);
  const alternatives = roots.map((root) => formatIsolated([1, root])).join(' or ');
  const steps = [
    createEquivalentStep('moveConstants', equations.map(formatIsolated).join(' or ')),
    equations.some(([coefficient]) => coefficient !== 1) && createEquivalentStep('divide', alternatives),
    createConclusionStep('conclude', answer, { context: roots.length === 1 ? 'single' : undefined }),
  ];
  return { steps, answer };
}

/** Solves an equation whose distinct linear factors multiply to zero. A factor without a constant comes first. */
export function solveZeroProduct(allFactors, makesMistake) {
  const factors = selectFactors(allFactors, makesMistake);
  const { steps, answer } = solveIsolated(moveConstants(factors, makesMistake), makesMistake);
  const context = allFactors.length === 1 ? 'single' : undefined;
  const alternatives = factors.map(formatFactorEquation).join(' or ');
  return { steps: [createEquivalentStep('splitProduct', alternatives, { context }), steps], answer };
}
