import { createSectionMessage } from './messages';

/**
 * Each factory takes the name of the step's sentence, its MathString, the sentence's values and options.
 * options.figure illustrates the step. options.isAside keeps it out of Order steps and Find error, for a step such
 * as a check, whose position in the solution is free.
 */
function createStepFactory(relation) {
  return (name, math, values = {}, options = {}) => ({
    text: createSectionMessage('steps', name, values),
    math,
    relation,
    ...options,
  });
}

/** An expression with the same value as the previous expression. */
export const createEqualStep = createStepFactory('equalValue');

/** A statement with the same solutions as the previous statement. */
export const createEquivalentStep = createStepFactory('sameSolutions');

/** A statement that keeps every solution of the previous one and may gain others, as squaring does. */
export const createImpliedStep = createStepFactory('implication');

/** A statement or expression that follows from the problem, and that the next steps transform. */
export const createPremiseStep = createStepFactory('premise');

/** A true side computation or observation, which the next steps do not transform. */
export const createFactStep = createStepFactory('fact');

/** The answer to the problem. */
export const createConclusionStep = createStepFactory('conclusion');
