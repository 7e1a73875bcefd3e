import { generateItem } from '../../src/exercises';
import { findMathFaults } from './sweep/findMathFaults';

const SEEDS = [1, 2, 3, 4, 5];
const SUBTOPIC_IDS = ['factor-monic-trinomials', 'two-step-equations'];
const CASES = SUBTOPIC_IDS.flatMap((subtopicId) => SEEDS.map((seed) => [subtopicId, seed]));

/** Reverses the sign of the last number in math that is not an exponent. */
function injectWrongSign(math) {
  const { 0: token, 1: sign, 2: digits, index } = [...math.matchAll(/(?<![\^\d])([+-] ?)?(\d+)/g)].pop();
  const reversedSign = { '+ ': '- ', '- ': '+ ', '-': '' }[sign] ?? '-';
  return math.slice(0, index) + reversedSign + digits + math.slice(index + token.length);
}

const replaceAt = (members, index, member) =>
  members.map((other, otherIndex) => (otherIndex === index ? member : other));

describe.each(CASES)('the sweep, on %s with seed %i,', (subtopicId, seed) => {
  const createItem = (mode) => generateItem({ subtopicId, mode, seed, difficulty: 3 });

  test('catches a wrong sign in the answer', () => {
    const item = createItem('practice');
    const expected = injectWrongSign(item.expected);
    const options = replaceAt(item.options, item.correctOptionIndex, expected);
    expect(findMathFaults({ ...item, expected, options })).toContain(
      `the answer ${expected} does not solve the prompt`,
    );
  });

  test('catches a wrong sign in a step', () => {
    const item = createItem('practice');
    const steps = replaceAt(item.steps, 1, { ...item.steps[1], math: injectWrongSign(item.steps[1].math) });
    expect(findMathFaults({ ...item, steps })).toContainEqual(expect.stringMatching(/^step 2 .* is invalid/));
  });

  test('catches a distractor that a wrong sign has turned into the answer', () => {
    const item = createItem('practice');
    const distractor = injectWrongSign(injectWrongSign(item.expected)).replace(/^\(|^{/, '$& ');
    const options = replaceAt(item.options, (item.correctOptionIndex + 1) % 4, distractor);
    expect(findMathFaults({ ...item, options })).toContain(`the wrong answer ${distractor} solves the prompt`);
  });

  test('catches an error index that is not the first invalid step', () => {
    const item = createItem('error');
    const errorStepIndex = (item.errorStepIndex + 1) % item.cards.length;
    expect(findMathFaults({ ...item, errorStepIndex })).toContainEqual(expect.stringMatching(/card \d is (in)?valid/));
  });

  test('catches a statement with the wrong truth value', () => {
    const item = createItem('truefalse');
    expect(findMathFaults({ ...item, expected: !item.expected })).toEqual([expect.stringMatching(/^the claim/)]);
  });
});
