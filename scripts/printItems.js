// Prints generated items as text, for reading them as a teacher would.
// Usage: npm run print-items -- [level, topic or subtopic ids] [--mode practice|order|error|truefalse|concept|all]
//        [--difficulty 1-5] [--language en|es] [--count 1] [--seed 1]
import { parseArgs } from 'node:util';

import { generateNextItem } from '../src/exercises';
import { getGenerator } from '../src/exercises/generators';
import { createRandom } from '../src/exercises/random';
import { createI18n, translateMessage } from '../src/locales';
import { selectSubtopics } from './selectSubtopics';

const { values: options, positionals: ids } = parseArgs({
  allowPositionals: true,
  options: {
    mode: { type: 'string', default: 'practice' },
    difficulty: { type: 'string' },
    language: { type: 'string', default: 'en' },
    count: { type: 'string', default: '1' },
    seed: { type: 'string', default: '1' },
  },
});

const { t } = createI18n(options.language);
const random = createRandom(Number(options.seed)).drawFloat;
const formatText = (content) => (typeof content === 'string' ? content : translateMessage(t, content));
const formatLine = ({ relation, math }) => (relation === 'equalValue' ? `= ${math}` : math);
const formatCard = (card) => [card.text && formatText(card.text), formatLine(card)].filter(Boolean).join('  ->  ');
const formatFigure = ({ description, ...data }) => `[${formatText(description)}] ${JSON.stringify(data)}`;

function formatSolution(item) {
  if (item.cards) {
    const cardLines = item.cards.map((card, index) => `card ${index}: ${formatCard(card)}`);
    return [...cardLines, `answer: ${item.expected}`, item.correction && `correction: ${formatCard(item.correction)}`];
  }
  const formatStep = (step, index) =>
    `${index + 1}. ${formatCard(step)}${step.figure ? `  [${step.figure.type}]` : ''}`;
  const formatOption = (option, index) => (index === item.correctOptionIndex ? '*' : '') + formatText(option);
  return [
    ...item.steps.map(formatStep),
    item.options ? `options: ${item.options.map(formatOption).join('  |  ')}` : `answer: ${item.expected}`,
    ...(item.mistakes ?? []).map(({ answer, explanation }) => `wrong: ${answer}  ->  ${formatText(explanation)}`),
  ];
}

function printItem(item) {
  const lines = [
    [formatText(item.prompt.text), ...item.prompt.math].join('   '),
    item.figure && formatFigure(item.figure),
    item.answerPrefix && `field: ${item.answerPrefix} =`,
    ...formatSolution(item),
    item.explanation && `reason: ${formatText(item.explanation)}`,
  ];
  console.log(`\n-- ${item.mode}, difficulty ${item.difficulty}, seed ${item.seed}`);
  console.log(lines.filter(Boolean).join('\n'));
}

/** True/False and Concept do not vary with difficulty, so they print one item per template instead. */
function getDifficulties(subtopic, mode) {
  const { statements, concepts } = getGenerator(subtopic);
  if (mode === 'truefalse') return Object.keys(statements).map(() => 1);
  if (mode === 'concept') return concepts.map(() => 1);
  return options.difficulty ? [Number(options.difficulty)] : [1, 2, 3, 4, 5];
}

for (const subtopic of selectSubtopics(ids)) {
  console.log(`\n==== ${subtopic.id}: ${t(subtopic.nameKey)}\n${t(subtopic.ruleKey)}   ${t(subtopic.formulaKey)}`);
  for (const mode of options.mode === 'all' ? subtopic.allowedModes : options.mode.split(',')) {
    const previousItems = [];
    for (const difficulty of getDifficulties(subtopic, mode)) {
      for (let index = 0; index < Number(options.count); index += 1) {
        const item = generateNextItem({ subtopicId: subtopic.id, mode, difficulty, previousItems, random });
        previousItems.push(item);
        printItem(item);
      }
    }
  }
}
