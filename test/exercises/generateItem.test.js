import { generateItem, generateNextItem } from '../../src/exercises';
import { drawItem, FALLBACK_SEED } from '../../src/exercises/generateItem';
import twoStepEquations from '../../src/exercises/generators/linear-equations/twoStepEquations';
import { createRandom } from '../../src/exercises/random';
import { createRange } from '../../src/exercises/toolkit';

const MODES = ['practice', 'order', 'error', 'truefalse', 'concept', 'timed', 'placement'];
const request = { subtopicId: 'two-step-equations', mode: 'practice', seed: 7, difficulty: 3 };

afterEach(() => jest.restoreAllMocks());

test.each(MODES)('a %s item is identical for identical arguments', (mode) => {
  expect(generateItem({ ...request, mode })).toEqual(generateItem({ ...request, mode }));
});

test.each(MODES)('a %s item is plain JSON data', (mode) => {
  const item = generateItem({ ...request, mode });
  expect(JSON.parse(JSON.stringify(item))).toStrictEqual(item);
});

test('the correct option takes every position about equally often', () => {
  const positions = createRange(1, 400).map((seed) => generateItem({ ...request, seed }).correctOptionIndex);
  const counts = createRange(0, 3).map((index) => positions.filter((position) => position === index).length);
  expect(Math.min(...counts)).toBeGreaterThan(75);
});

test('about half of the statements are true', () => {
  const items = createRange(1, 400).map((seed) => generateItem({ ...request, mode: 'truefalse', seed }));
  expect(items.filter((item) => item.expected).length / items.length).toBeCloseTo(0.5, 1);
});

test('Order steps has 3 cards or more at a difficulty whose solutions have 2 steps', () => {
  expect(generateItem({ ...request, mode: 'order', difficulty: 1 }).cards.length).toBeGreaterThanOrEqual(3);
});

test('20 rejected draws give the prompt of the fallback seed', () => {
  const fallbackPrompt = drawItem({ ...request, seed: FALLBACK_SEED }).prompt;
  const drawProblem = jest.spyOn(twoStepEquations.problems, request.difficulty - 1);
  createRange(1, 20).forEach(() => drawProblem.mockReturnValueOnce(null));
  expect(generateItem(request).prompt).toEqual(fallbackPrompt);
});

test('a generator that throws gives the prompt of the fallback seed', () => {
  const fallbackPrompt = drawItem({ ...request, seed: FALLBACK_SEED }).prompt;
  jest.spyOn(twoStepEquations.problems, request.difficulty - 1).mockImplementationOnce(() => {
    throw new Error('Division by Zero');
  });
  expect(generateItem(request).prompt).toEqual(fallbackPrompt);
});

test('a session of 5 Concept items asks 5 different questions', () => {
  const random = createRandom(1).drawFloat;
  const items = createRange(1, 5).reduce(
    (previousItems) => [...previousItems, generateNextItem({ ...request, mode: 'concept', previousItems, random })],
    [],
  );
  expect(new Set(items.map((item) => item.prompt.text.key)).size).toBe(5);
});
