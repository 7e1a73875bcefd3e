import fs from 'node:fs';
import path from 'node:path';

import { checkAnswer } from '../../src/algebra';
import { expectReadableHint } from './support/describeAnswers';

const answerCases = fs
  .readFileSync(path.join(__dirname, 'cases/answer-cases.jsonl'), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

const checkCase = ({ input, language, ...item }) => checkAnswer(input, item, { language });

test.each(answerCases)('$id: $reason', (answerCase) => {
  expect(checkCase(answerCase).result).toBe(answerCase.result);
});

test('every wrongForm and parseError has a readable hint', () => {
  const hints = answerCases
    .filter(({ result }) => result === 'wrongForm' || result === 'parseError')
    .map((answerCase) => checkCase(answerCase).hint);

  expect(hints).not.toContain(null);
  hints.forEach(expectReadableHint);
});
