import { generateItem, gradeAnswer } from '../../src/exercises';
import { createRandom } from '../../src/exercises/random';

const options = { language: 'en', random: createRandom(1).drawFloat };
const createItem = (mode) => generateItem({ subtopicId: 'factor-monic-trinomials', mode, seed: 3, difficulty: 3 });

test('a typed common error gets its explanation', () => {
  const item = createItem('practice');
  const [{ answer, explanation }] = item.mistakes;
  expect(gradeAnswer(item, { text: answer }, options)).toMatchObject({ result: 'wrong', explanation });
});

test('a chosen common error gets its explanation', () => {
  const item = createItem('practice');
  const { answer, explanation } = item.mistakes.find((mistake) => item.options.includes(mistake.answer));
  const optionIndex = item.options.indexOf(answer);
  expect(gradeAnswer(item, { optionIndex }, options)).toMatchObject({ result: 'wrong', explanation });
});

test('a wrong answer that matches no common error gets no explanation', () => {
  expect(gradeAnswer(createItem('practice'), { text: '1000x' }, options)).toMatchObject({
    result: 'wrong',
    explanation: null,
  });
});

test('the exact order of the steps is correct', () => {
  const item = createItem('order');
  expect(gradeAnswer(item, { order: item.expected }, options).result).toBe('correct');
});

test('an order with two steps swapped is wrong', () => {
  const item = createItem('order');
  const [first, second, ...rest] = item.expected;
  expect(gradeAnswer(item, { order: [second, first, ...rest] }, options).result).toBe('wrong');
});

test('a step other than the first wrong one is wrong', () => {
  const item = createItem('error');
  expect(gradeAnswer(item, { stepIndex: (item.errorStepIndex + 1) % 3 }, options).result).toBe('wrong');
});

describe('a single value given for a system', () => {
  const item = generateItem({ subtopicId: 'systems-by-substitution', mode: 'practice', seed: 3, difficulty: 2 });
  const { answer, explanation } = item.mistakes.find((mistake) => !mistake.answer.includes('('));

  test('is not among the options', () => {
    expect(item.options).not.toContain(answer);
  });

  test('gets its explanation when typed', () => {
    expect(gradeAnswer(item, { text: answer }, options)).toMatchObject({ result: 'wrong', explanation });
  });
});
