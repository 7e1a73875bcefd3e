import { subtopics } from '../../src/content';
import { getWeakestSubtopics, getWeakness } from '../../src/progress/weakness';
import { buildProgress } from './buildProgress';

const getWeakestIds = (answers) => getWeakestSubtopics(buildProgress({ answers })).map(({ subtopicId }) => subtopicId);

describe('getWeakness', () => {
  it.each([
    ['is null below 3 attempts', '--', null],
    ['is the share of wrong answers', '+---', 0.75],
    ['ignores wrongForm attempts', '+-~~', null],
    ['reads only the last 20 attempts', `${'-'.repeat(11)}${'+'.repeat(19)}`, 0.05],
    ['keeps its 20 attempts through many wrongForm attempts', `-${'+'.repeat(19)}${'~'.repeat(30)}`, 0.05],
  ])('%s', (_, pattern, expected) => {
    expect(getWeakness(buildProgress({ answers: { 'line-equations': pattern } }), 'line-equations')).toBe(expected);
  });
});

describe('getWeakestSubtopics', () => {
  it('sorts by weakness', () => {
    expect(getWeakestIds({ 'line-equations': '++-', 'exponent-rules': '+--' })).toEqual([
      'exponent-rules',
      'line-equations',
    ]);
  });

  it('breaks a tie for the least recently practiced', () => {
    expect(getWeakestIds({ 'exponent-rules': '+--', 'line-equations': '+--' })).toEqual([
      'exponent-rules',
      'line-equations',
    ]);
  });

  it('lists at most 10 subtopics', () => {
    expect(getWeakestIds(Object.fromEntries(subtopics.slice(0, 12).map(({ id }) => [id, '---'])))).toHaveLength(10);
  });
});
