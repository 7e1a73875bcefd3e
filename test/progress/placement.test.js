import { PLACEMENT_REQUESTS, scorePlacement } from '../../src/progress';
import { parseResults } from './buildProgress';

describe('placement', () => {
  it('asks two items from each checkpoint, from easy to hard', () => {
    const checkpointIds = [
      'equations-both-sides',
      'line-equations',
      'equations-by-factoring',
      'function-composition',
      'logarithmic-equations',
      'rational-zeros',
    ];
    expect(PLACEMENT_REQUESTS.map(({ subtopicId }) => subtopicId)).toEqual(checkpointIds.flatMap((id) => [id, id]));
  });

  it.each([
    ['+-++++++++++', 11, 'evaluate-expressions'],
    ['++-+++++++--', 9, 'points-and-intercepts'],
    ['++++--------', 4, 'exponent-rules'],
    ['+++++++-++++', 11, 'function-notation'],
    ['++++++++-+-+', 10, 'exponential-functions'],
    ['+++++++++++-', 11, 'piecewise-functions'],
    ['++++++++++++', 12, 'vertical-asymptotes-and-holes'],
  ])('scores "%s" as %i and recommends %s', (pattern, score, recommendedSubtopicId) => {
    expect(scorePlacement(parseResults(pattern))).toMatchObject({ score, recommendedSubtopicId });
  });
});
