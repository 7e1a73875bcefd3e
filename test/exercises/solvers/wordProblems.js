import { solveEquation } from '../../oracle';

// For each prompt, a condition on the unknown x, and the quantity that it asks for if that is not x.

const NUMBER_CONDITIONS = {
  multiplePlus: ({ factor, amount, total }) => [`${total} - ${factor}x = ${amount}`],
  multipleMinus: ({ factor, amount, total }) => [`${factor}x - ${total} = ${amount}`],
  consecutive: ({ total, context }) => {
    const gap = context === 'lockers' ? 1 : 2;
    return [`x + ${gap} = ${total}/3`, `${total}/3 + ${gap}`];
  },
  sumAndDifference: ({ total, difference }) => [`(${total} - x) - x = ${difference}`, `${total} - x`],
  splitTotal: ({ total, factor, excess }) => [`x + (${factor}x - ${excess}) = ${total}`, `${factor}x - ${excess}`],
};

const PERCENT_CONDITIONS = {
  findWhole: ({ part, percent }) => [`${part}/x = ${percent}/100`],
  findPercent: ({ part, whole }) => [`x = ${part}/${whole}`, '100x'],
  beforeDecrease: ({ newAmount, percent }) => [`(x - ${newAmount})/x = ${percent}/100`],
  beforeIncrease: ({ newAmount, percent }) => [`(${newAmount} - x)/x = ${percent}/100`],
  interestRate: ({ principal, balance, years }) => [`(${balance} - ${principal})/${years} = ${principal}x`, '100x'],
};

const GEOMETRY_CONDITIONS = {
  triangleHeight: ({ area, base }) => [`${base}x = ${area} + ${area}`],
  knownLength: ({ perimeter, length }) => [`x + ${length} + x + ${length} = ${perimeter}`],
  longerRectangle: ({ perimeter, difference }) => [`(${perimeter}/2 - x) - x = ${difference}`],
  scaledRectangle: ({ perimeter, factor, difference }) => [
    `${factor}x - (${perimeter}/2 - x) = ${difference}`,
    `${perimeter}/2 - x`,
  ],
  triangleAngles: ({ factor, difference }) => [`${factor}x - (180 - x - ${factor}x) = ${difference}`, `${factor}x`],
};

const getBlendCondition = ({ amount, low, high, target }) => [
  `(${high}x + ${low * amount})/(x + ${amount}) = ${target}`,
];

const MIXTURE_CONDITIONS = {
  equalCounts: ({ low, high, total }) => [`${total}/x = ${low} + ${high}`],
  extraItems: ({ low, high, extra, total }) => [`(${total} - ${high}x)/${low} - x = ${extra}`],
  knownCount: ({ itemCount, low, high, total }) => [`x + (${total} - ${high}x)/${low} = ${itemCount}`],
  priceBlend: getBlendCondition,
  percentBlend: getBlendCondition,
};

const MOTION_CONDITIONS = {
  findTime: ({ distance, speed }) => [`${distance}/x = ${speed}`],
  findSpeed: ({ distance, minutes }) => [`x/60 = ${distance}/${minutes}`],
  meeting: ({ distance, slow, fast }) => [`${slow}x = ${distance} - ${fast}x`],
  roundTrip: ({ slow, fast, totalHours }) => [`x + ${slow}x/${fast} = ${totalHours}`, `${slow}x`],
  catchUp: ({ slow, fast, minutes }) => [`(${fast} - ${slow})x = ${slow} * ${minutes}/60`],
};

function createSolver(conditionsByPromptName) {
  return ({ promptName, values }) => {
    const [condition, answer = 'x'] = conditionsByPromptName[promptName](values);
    return { answer, solutions: solveEquation(condition).map((x) => ({ x })) };
  };
}

export default {
  'number-problems': createSolver(NUMBER_CONDITIONS),
  'percent-problems': createSolver(PERCENT_CONDITIONS),
  'geometry-problems': createSolver(GEOMETRY_CONDITIONS),
  'mixture-problems': createSolver(MIXTURE_CONDITIONS),
  'motion-problems': createSolver(MOTION_CONDITIONS),
};
