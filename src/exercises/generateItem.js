import { getSubtopic } from '../content';
import { finalizeItem } from './finalizeItem';
import { getGenerator } from './generators';
import { createConceptFields } from './modes/concept';
import { createErrorFields } from './modes/findError';
import { createOrderFields } from './modes/orderSteps';
import { createPracticeFields } from './modes/practice';
import { createTrueFalseFields } from './modes/trueFalse';
import { createRandom } from './random';

/** Every run of the sweep includes this seed, so its items are known to be good. */
export const FALLBACK_SEED = 0;

const MAX_SEED = 2 ** 31 - 1;
const MAX_SEED_COUNT = 100;

const FIELD_FACTORIES = {
  practice: createPracticeFields,
  timed: createPracticeFields,
  placement: createPracticeFields,
  order: createOrderFields,
  error: createErrorFields,
  truefalse: createTrueFalseFields,
  concept: createConceptFields,
};

/** Returns the item for seed, or null if every draw was rejected. Unlike generateItem, it lets a generator throw. */
export function drawItem({ subtopicId, mode, seed, difficulty }) {
  const subtopic = getSubtopic(subtopicId);
  const generator = getGenerator(subtopic);
  const { variables = [], domainHints } = generator;
  const answerFormat = { answerKind: subtopic.answerKind, requiredForm: subtopic.requiredForm, variables, domainHints };
  const fields = FIELD_FACTORIES[mode]({
    generator,
    topicId: subtopic.topicId,
    answerFormat,
    difficulty,
    random: createRandom(seed),
  });
  const item = { seed, subtopicId, mode, difficulty, requiredForm: 'any', variables, domainHints, ...fields };
  return fields && finalizeItem(item, subtopic);
}

/** Returns an ExerciseItem: plain JSON data, identical for identical arguments. */
export function generateItem(request) {
  const drawFallbackItem = () => ({ ...drawItem({ ...request, seed: FALLBACK_SEED }), seed: request.seed });
  try {
    return drawItem(request) ?? drawFallbackItem();
  } catch {
    // A degenerate draw that a generator failed to reject, such as a division by zero, must not end a session.
    return drawFallbackItem();
  }
}

/** Two items have the same signature when a learner would see them as the same question. */
export function getPromptSignature({ mode, prompt, figure }) {
  if (mode === 'truefalse' || mode === 'concept') return prompt.text.key;
  return JSON.stringify([prompt, figure]);
}

/** Generates an item whose prompt is none of previousItems'. random returns a number in [0, 1). */
export function generateNextItem({ subtopicId, mode, difficulty, previousItems, random }) {
  const previousSignatures = new Set(previousItems.map(getPromptSignature));
  let item;
  for (let seedCount = 0; seedCount < MAX_SEED_COUNT; seedCount += 1) {
    item = generateItem({ subtopicId, mode, difficulty, seed: Math.floor(random() * MAX_SEED) });
    if (!previousSignatures.has(getPromptSignature(item))) break;
  }
  return item;
}
