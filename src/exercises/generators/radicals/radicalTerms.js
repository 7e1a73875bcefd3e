import { createEqualStep, formatMath, formatSum, formatValue, getSum, joinMath, splitRadicand } from '../../toolkit';

// A term is [coefficient, radicand]: [2, 3] is 2sqrt(3), and [2, 1] is the integer 2. Each move takes terms and returns
// the next terms and the steps that lead to them.

const SHARED = 'radicals:shared';

export function formatTerm([coefficient, radicand]) {
  return radicand === 1 ? formatValue(coefficient) : formatMath`${coefficient}sqrt(${radicand})`;
}

export const formatTerms = (terms) => formatSum(terms.map(formatTerm));

/** Returns the products of each term of first with each term of second, as pairs of terms. */
export const pairTerms = (first, second) => first.flatMap((left) => second.map((right) => [left, right]));

export const multiplyTerms = ([first, second]) => [first[0] * second[0], first[1] * second[1]];

export function simplifyTerm([coefficient, radicand]) {
  const { outside, inside } = splitRadicand(radicand);
  return [coefficient * outside, inside];
}

/** Returns the arrays of like terms in order of appearance. */
function groupLikeTerms(terms) {
  const radicands = [...new Set(terms.map(([, radicand]) => radicand))];
  return radicands.map((radicand) => terms.filter((term) => term[1] === radicand));
}

const getCoefficients = (terms) => terms.map(([coefficient]) => coefficient);
const addLikeTerms = (terms) => [getSum(getCoefficients(terms)), terms[0][1]];

export const collectTerms = (terms) => groupLikeTerms(terms).map(addLikeTerms);

export function simplifyRadicands(terms, makesMistake) {
  const reducibleTerms = terms.filter((term) => simplifyTerm(term)[1] !== term[1]);
  if (reducibleTerms.length === 0) return { terms, steps: [] };
  const identities = [...new Set(reducibleTerms.map(([, radicand]) => radicand))].map(
    (radicand) => `sqrt(${radicand}) = ${formatTerm(simplifyTerm([1, radicand]))}`,
  );
  const [first] = reducibleTerms;
  const scaled = reducibleTerms.find(([coefficient]) => Math.abs(coefficient) > 1);
  const extractsSquare = makesMistake(`${SHARED}.mistakes.extractSquare`, { identity: identities[0] });
  const dropsCoefficient =
    scaled &&
    makesMistake(`${SHARED}.mistakes.dropCoefficient`, {
      identity: `${formatTerm(scaled)} = ${formatTerm(simplifyTerm(scaled))}`,
    });

  const nextTerms = terms.map((term) => {
    const { outside, inside } = splitRadicand(term[1]);
    if (extractsSquare && term === first) return [term[0] * outside ** 2, inside];
    return simplifyTerm(dropsCoefficient && term === scaled ? [Math.sign(term[0]), term[1]] : term);
  });
  const values =
    identities.length > 1 ? { first: identities[0], second: identities[1], context: 'two' } : { first: identities[0] };
  const step = createEqualStep(`${SHARED}.steps.simplifyRadicands`, formatTerms(nextTerms), values);
  return { terms: nextTerms, steps: [step] };
}

function formatGroup(terms) {
  if (terms.length === 1) return formatTerm(terms[0]);
  const [, radicand] = terms[0];
  const sum = joinMath(getCoefficients(terms), '+');
  return radicand === 1 ? `(${sum})` : `(${sum})sqrt(${radicand})`;
}

/** Returns the groups of terms that a learner treats as like terms. */
function chooseGroups(terms, makesMistake) {
  const groups = groupLikeTerms(terms);
  const likeRadicals = groups.find((group) => group.length > 1 && group[0][1] > 1);
  if (!likeRadicals) return groups;
  const [, radicand] = likeRadicals[0];
  const radical = formatTerm([1, radicand]);
  const replaceGroup = (transform) => groups.map((group) => (group === likeRadicals ? group.map(transform) : group));

  const other = groups.find((group) => group !== likeRadicals);
  if (other && makesMistake(`${SHARED}.mistakes.combineUnlike`, { radical, other: formatTerm(other[0]) })) {
    return [terms.map(([coefficient]) => [coefficient, radicand])];
  }
  if (makesMistake(`${SHARED}.mistakes.addRadicands`, { radical })) {
    return replaceGroup(([coefficient]) => [coefficient, radicand * likeRadicals.length]);
  }
  const negative = likeRadicals.find(([coefficient]) => coefficient < 0);
  const ignoresMinus = negative && makesMistake(`${SHARED}.mistakes.ignoreMinus`, { term: formatTerm(negative) });
  return ignoresMinus ? replaceGroup((term) => (term === negative ? [-term[0], radicand] : term)) : groups;
}

function evaluateGroup(group, makesMistake) {
  const [sum, radicand] = addLikeTerms(group);
  if (group.length === 1 || radicand === 1) return [sum, radicand];
  const radical = formatTerm([1, radicand]);
  if (makesMistake(`${SHARED}.mistakes.dropRadical`, { radical })) return [sum, 1];
  const [first, second] = getCoefficients(group);
  const isSumOfTwo = group.length === 2 && first > 0 && second > 0;
  const multipliesCoefficients =
    isSumOfTwo && makesMistake(`${SHARED}.mistakes.multiplyCoefficients`, { first, second });
  return [multipliesCoefficients ? first * second : sum, radicand];
}

export function combineLikeRadicals(terms, makesMistake) {
  if (groupLikeTerms(terms).length === terms.length) return { terms, steps: [] };
  const groups = chooseGroups(terms, makesMistake);
  // Losing the radical of one group among several would leave an answer that is not simplified.
  const nextTerms = groups.map((group) =>
    groups.length === 1 ? evaluateGroup(group, makesMistake) : addLikeTerms(group),
  );
  const context = terms.some(([, radicand]) => radicand === 1) ? 'withIntegers' : undefined;
  const hasRadicals = terms.some(([, radicand]) => radicand > 1);
  const steps = [
    hasRadicals &&
      createEqualStep(`${SHARED}.steps.groupLikeRadicals`, formatSum(groups.map(formatGroup)), { context }),
    createEqualStep(`${SHARED}.steps.addCoefficients`, formatTerms(nextTerms), {
      context: groups.length > 1 ? 'unlike' : undefined,
    }),
  ];
  return { terms: nextTerms, steps };
}
