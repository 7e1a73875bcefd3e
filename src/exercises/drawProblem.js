import { solveCorrectly } from './solutions';

const MAX_DRAW_COUNT = 20;

/** Returns the first non-null result of draw(random) in at most MAX_DRAW_COUNT tries, or null. */
export function drawUntilAccepted(random, draw) {
  for (let drawCount = 0; drawCount < MAX_DRAW_COUNT; drawCount += 1) {
    const result = draw(random);
    if (result) return result;
  }
  return null;
}

/**
 * Draws problems of one difficulty until buildFields(problem, solution) accepts one. Returns the item fields that
 * every problem has together with those that it built, or null.
 */
export function drawProblem({ generator, topicId, difficulty, random }, buildFields) {
  return drawUntilAccepted(random, () => {
    const problem = generator.problems[difficulty - 1](random);
    const solution = problem && solveCorrectly(problem, topicId);
    const fields = solution && buildFields(problem, solution);
    return fields && { prompt: problem.prompt, figure: problem.figure, steps: solution.steps, ...fields };
  });
}
