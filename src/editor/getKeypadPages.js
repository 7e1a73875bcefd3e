const TOP_ROW_KEY_COUNT = 5;

/** A grid position that the next queued key fills. */
const FREE = null;

const GENERAL_KEYS = ['sqrt', 'cbrt', 'nthRoot', 'abs', 'divide', 'pi', 'e'];

const KEYS_BY_ANSWER_KIND = {
  equation: ['equals'],
  solutionSet: ['plusMinus', 'sqrt', 'emptySet', 'reals', 'equals'],
  interval: ['separator', 'sqrt', 'emptySet', 'leftBrace', 'rightBrace'],
};

const LOGARITHM_KEYS = ['log', 'logBase', 'ln', 'e', 'sqrt'];
const KEYS_BY_FORM = { singleLogarithm: LOGARITHM_KEYS, expandedLogarithm: LOGARITHM_KEYS };

/** In display order. When an item's own variables leave too little room, the last keys give way. */
const SECOND_PAGE_KEYS = [
  ...['less', 'greater', 'lessEqual', 'greaterEqual', 'equals'],
  ...['leftBracket', 'rightBracket', 'leftBrace', 'rightBrace', 'separator', 'union', 'infinity', 'emptySet', 'reals'],
  ...['square', 'power', 'sqrt', 'cbrt', 'nthRoot', 'abs', 'log', 'logBase', 'ln', 'e', 'pi', 'i'],
  ...['plusMinus', 'factorial', 'times', 'divide', 'x', 'y'],
];

/** Keys of the first page that are repeated on the second, indexed by its number of spare positions. */
const REPEATED_KEYS = [
  [],
  ['plus'],
  ['minus', 'plus'],
  ['leftParenthesis', 'rightParenthesis', 'plus'],
  ['minus', 'leftParenthesis', 'rightParenthesis', 'plus'],
];

function excludeKeys(keyIds, grid) {
  const placedKeyIds = grid.flat();
  return [...new Set(keyIds)].filter((keyId) => !placedKeyIds.includes(keyId));
}

function fillGrid(grid, keyIds) {
  const queue = [...keyIds];
  return grid.map((row) => row.map((keyId) => keyId ?? queue.shift()));
}

function getLetters({ answerKind, requiredForm, variables = [] }) {
  if (requiredForm === 'rectangular') return [...new Set(['i', ...variables])];
  const offersXAndY = answerKind === 'equation' || (answerKind === 'expression' && variables[0] === 'x');
  return offersXAndY && variables.length < 2 ? [...new Set([...variables, 'x', 'y'])] : variables;
}

/** Returns the two rows of two keys to the left of the digits. */
function getLeftBlock(answerKind, [firstLetter = FREE, secondLetter = FREE]) {
  if (answerKind === 'interval') {
    return [
      ['infinity', 'union'],
      ['leftBracket', 'rightBracket'],
    ];
  }
  return [
    [firstLetter, answerKind === 'solutionSet' ? 'separator' : 'square'],
    [secondLetter, 'power'],
  ];
}

const createTopRow = (switchKeyId) => [...Array(TOP_ROW_KEY_COUNT).fill(FREE), switchKeyId];

function createFirstPage(item, letters, isCompact) {
  const [upperPair, lowerPair] = getLeftBlock(item.answerKind, letters);
  const operators = isCompact ? ['minus', 'plus', 'check'] : ['times', 'minus', 'plus'];
  const grid = [
    createTopRow('more'),
    [...upperPair, '7', '8', '9', 'fraction'],
    [...lowerPair, '4', '5', '6', operators[0]],
    ['leftParenthesis', 'rightParenthesis', '1', '2', '3', operators[1]],
    ['left', 'right', '0', 'decimal', 'backspace', operators[2]],
  ];
  const queue = [
    ...(item.keys ?? []),
    ...(item.answerKind === 'interval' ? [] : letters),
    ...(KEYS_BY_ANSWER_KIND[item.answerKind] ?? []),
    ...(KEYS_BY_FORM[item.requiredForm] ?? []),
    'times',
    ...GENERAL_KEYS,
  ];
  return fillGrid(grid, excludeKeys(queue, grid));
}

function createSecondPage(item, letters, isCompact, firstPage) {
  const createFreeRow = () => Array(TOP_ROW_KEY_COUNT + 1).fill(FREE);
  const bottomRow = ['left', 'right', FREE, FREE, 'backspace', isCompact ? 'check' : FREE];
  const grid = [createTopRow('back'), createFreeRow(), createFreeRow(), createFreeRow(), bottomRow];
  const keyIds = excludeKeys([...letters, ...(item.keys ?? []), ...SECOND_PAGE_KEYS], firstPage);
  const spareCount = grid.flat().filter((keyId) => keyId === FREE).length - keyIds.length;
  return fillGrid(grid, [...keyIds, ...REPEATED_KEYS[Math.max(0, spareCount)]]);
}

/**
 * Returns the two keypad pages of item, each 5 rows of 6 key ids. "more" and "back" switch pages, and a compact
 * page holds "check". The pages never depend on item.expected, so they give nothing away.
 */
export function getKeypadPages(item, { isCompact = false } = {}) {
  const letters = getLetters(item);
  const firstPage = createFirstPage(item, letters, isCompact);
  return [firstPage, createSecondPage(item, letters, isCompact, firstPage)];
}
