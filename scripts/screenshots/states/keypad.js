import { pressKeys } from '../../../test/e2e/support/pressKeys';

/** keys holds key ids, separated by spaces. */
function createState(name, subtopicId, keys) {
  return {
    name,
    scenario: 'empty',
    route: 'Exercise',
    params: { kind: 'practice', subtopicId },
    prepare: ({ page, t }) => pressKeys(page, keys.split(' '), t),
  };
}

export default [
  createState(
    'nested-templates',
    'factor-monic-trinomials',
    'logBase 3 right x square fraction sqrt x plus 1 fraction',
  ),
  createState(
    'long-answer',
    'factor-monic-trinomials',
    'x power 5 minus 1 0 x power 4 plus 4 0 x power 3 minus 8 0 x square plus 8 0 x minus 3 2',
  ),
  createState('second-page', 'factor-monic-trinomials', '2 x more'),
  createState('solution-set', 'two-step-equations', '1 decimal 5 separator minus 7 fraction 2'),
  createState(
    'interval',
    'linear-inequalities',
    'leftParenthesis minus infinity separator 1 fraction 2 rightBracket union leftParenthesis 3',
  ),
  createState('matrix', 'matrix-operations', '7 right minus 1 2 right 1 fraction 2'),
];
