import { subtopics } from '../../src/content';
import { sweepSubtopic } from './sweep/sweepSubtopic';

// One seed is the fallback seed. npm run sweep runs the same checks on more: 5 in CI, and 200 by default.
const SEED_COUNT = 1;

test.each(subtopics.map((subtopic) => [subtopic.id, subtopic]))(
  '%s has no fault in any mode or difficulty',
  (_, subtopic) => {
    expect(sweepSubtopic(subtopic, SEED_COUNT).faults).toEqual([]);
  },
);
