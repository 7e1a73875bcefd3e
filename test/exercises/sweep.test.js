import { subtopics } from '../../src/content';
import { sweepSubtopic } from './sweep/sweepSubtopic';

// npm run sweep runs the same checks on 200 seeds.
const SEED_COUNT = 2;

test.each(subtopics.map((subtopic) => [subtopic.id, subtopic]))(
  '%s has no fault in any mode or difficulty',
  (_, subtopic) => {
    expect(sweepSubtopic(subtopic, SEED_COUNT).faults).toEqual([]);
  },
);
