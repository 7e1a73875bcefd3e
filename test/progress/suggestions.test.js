import { subtopics } from '../../src/content';
import { getSuggestedSubtopics } from '../../src/progress';
import { buildProgress } from './buildProgress';

const ids = subtopics.map(({ id }) => id);
const placementResult = { takenAt: '2026-03-16T10:00:00.000Z', recommendedSubtopicId: ids[52], score: 6 };

const getSuggestedIds = (fields) => getSuggestedSubtopics(buildProgress(fields)).map(({ subtopicId }) => subtopicId);

describe('getSuggestedSubtopics', () => {
  it('starts at the first subtopic with no progress', () => {
    expect(getSuggestedIds()).toEqual(ids.slice(0, 3));
  });

  it('follows the furthest starred subtopic', () => {
    expect(getSuggestedIds({ stars: { [ids[2]]: 3, [ids[20]]: 1 } })).toEqual(ids.slice(21, 24));
  });

  it('wraps to the first unstarred subtopics', () => {
    expect(getSuggestedIds({ stars: { [ids[0]]: 1, [ids[118]]: 1 } })).toEqual([ids[119], ids[1], ids[2]]);
  });

  it('puts at most two weak subtopics first', () => {
    const answers = { [ids[10]]: '+--', [ids[11]]: '---', [ids[12]]: '++--' };
    expect(getSuggestedIds({ answers })).toEqual([ids[11], ids[10], ids[0]]);
  });

  it('treats a weakness of 0.4 as weak, and nothing lower', () => {
    expect(getSuggestedIds({ answers: { [ids[10]]: '+++--', [ids[11]]: '++-' } })).toEqual([ids[10], ids[0], ids[1]]);
  });

  it('lists a subtopic that is both weak and next only once', () => {
    expect(getSuggestedIds({ answers: { [ids[0]]: '---' } })).toEqual(ids.slice(0, 3));
  });

  it('leads with the placement recommendation, before weak subtopics', () => {
    expect(getSuggestedIds({ placementResult, answers: { [ids[10]]: '---' } })).toEqual([ids[52], ids[10], ids[53]]);
  });

  it('drops the placement recommendation once it has a star', () => {
    expect(getSuggestedIds({ placementResult, stars: { [ids[52]]: 1 } })).toEqual(ids.slice(53, 56));
  });

  it('is empty when every subtopic has a star and none is weak', () => {
    expect(getSuggestedIds({ stars: Object.fromEntries(ids.map((id) => [id, 1])) })).toEqual([]);
  });
});
