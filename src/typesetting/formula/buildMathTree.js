import { someNode } from '../../algebra/notation';
import {
  createEnclosure,
  createFenced,
  createFraction,
  createFunctionName,
  createIdentifier,
  createLimits,
  createNumber,
  createOperator,
  createRadical,
  createRow,
  createScripts,
  createSpace,
  createTable,
  createText,
  isTall,
} from '../mathTree';

const LANGUAGE_CONVENTIONS = {
  en: { decimalSeparator: '.', or: 'or', and: 'and', if: 'if' },
  es: { decimalSeparator: ',', or: 'o', and: 'y', if: 'si' },
};

const CONSTANT_GLYPHS = { pi: 'π', inf: '∞', R: 'ℝ', '...': '…' };
const SPACES = { thin: 0.17, member: 0.3, statement: 0.6 };

/** Marks a line break opportunity before node. breakKind is a key of the penalties in breakLines.js. */
const allowBreak = (node, breakKind) => ({ ...node, breakKind });

const buildSign = (sign) => createOperator(sign, { spacing: 'ordinary' });
const buildNodes = (nodes, options) => nodes.map((node) => buildMathTree(node, options));

/** Whether a member holds a decimal number, whose Spanish comma would read as a separator. */
export const hasDecimalMember = (members) =>
  members.some((member) => someNode(member, (node) => node.type === 'number' && node.value.includes('.')));

function buildMembers(members, options) {
  const hasDecimalComma = LANGUAGE_CONVENTIONS[options.language].decimalSeparator === ',' && hasDecimalMember(members);
  const separator = createOperator(hasDecimalComma ? ';' : ',', { spacing: 'close' });
  const isStatementList = members.some((member) => member.type === 'chain');
  const space = allowBreak(createSpace(isStatementList ? SPACES.statement : SPACES.member), 'member');
  return createRow(
    buildNodes(members, options).flatMap((tree, index) => (index === 0 ? [tree] : [separator, space, tree])),
  );
}

function buildNumber({ value, isRepeating }, { language }) {
  return createNumber(value.replace('.', LANGUAGE_CONVENTIONS[language].decimalSeparator) + (isRepeating ? '…' : ''));
}

function buildSymbol({ name, subscript }, options, superscript) {
  const letter = createIdentifier(name);
  if (!subscript && !superscript) return letter;
  return createScripts(letter, { subscript: subscript && buildMathTree(subscript, options), superscript });
}

function buildConstant({ name }) {
  if (name !== '?') return createIdentifier(CONSTANT_GLYPHS[name] ?? name);
  return createRow([createSpace(0.05), createEnclosure(createText('?'), 'box'), createSpace(0.05)]);
}

function buildSum({ terms }, options) {
  const buildTerm = ({ sign, node, role }, index) => {
    const tree = node.name === '...' ? createIdentifier('⋯') : buildMathTree(node, options);
    const signs = index > 0 ? [allowBreak(createOperator(sign), 'term')] : [sign].filter(Boolean).map(buildSign);
    return [...signs, tree].map((part) => (role ? { ...part, role } : part));
  };
  return createRow(terms.flatMap(buildTerm));
}

function buildProduct({ factors }, options) {
  const buildFactor = ({ operator, node, role }, index) => {
    const tree = buildMathTree(role ? { ...node, role } : node, options);
    const previousType = factors[index - 1]?.node.type;
    if (operator) return [allowBreak({ ...createOperator(operator), role }, 'factor'), tree];
    // The gap shows where the bar of a radical ends: sqrt(2)i is not sqrt(2i).
    if (previousType === 'root' || previousType === 'postfix') return [createSpace(SPACES.thin), tree];
    const isLargeFactor = ['group', 'matrix'].includes((node.type === 'power' ? node.base : node).type);
    const followsLargeFactor = ['group', 'matrix', 'power', 'fraction'].includes(previousType);
    return [isLargeFactor && followsLargeFactor ? allowBreak(tree, 'implicitFactor') : tree];
  };
  return createRow(factors.flatMap(buildFactor));
}

function buildFraction({ numerator, denominator, operator, isSlashed }, options) {
  const [top, bottom] = buildNodes([numerator, denominator], options);
  if (operator === '÷') return createRow([top, allowBreak(createOperator('÷'), 'factor'), bottom]);
  return isSlashed ? createRow([top, createOperator('/'), bottom]) : createFraction(top, bottom);
}

function buildPower({ base, exponent }, options) {
  const superscript = buildMathTree(exponent, options);
  if (base.type === 'symbol' && !base.role) return buildSymbol(base, options, superscript);
  const baseTree = buildMathTree(base, options);
  if (base.type !== 'group' || base.role || isTall(baseTree)) return createScripts(baseTree, { superscript });
  // On the closing bracket, the exponent keeps its height whatever the brackets hold.
  const [open, body, close] = baseTree.children;
  return createRow([open, body, createScripts(close, { superscript })]);
}

function buildLog({ name, base, argument }, options) {
  const functionName = createFunctionName(name);
  const head = base ? createScripts(functionName, { subscript: buildMathTree(base, options) }) : functionName;
  return createRow([head, buildMathTree(argument, options)]);
}

function buildCall({ name, isInverse, args }, options) {
  const superscript = isInverse && createRow([buildSign('-'), createNumber('1')]);
  return createRow([buildSymbol({ name }, options, superscript), createFenced('(', buildMembers(args, options), ')')]);
}

function buildTable(rows, { isDisplay }, attributes) {
  return createTable(rows, { displaystyle: isDisplay, rowspacing: '0.25em', ...attributes });
}

function buildMatrix(rows, options, { open = '[', close = ']', columnlines = 'none' } = {}) {
  const cells = rows.map((row) => buildNodes(row, options));
  const padding = createSpace(open === '|' ? SPACES.member : 0.05);
  const table = buildTable(cells, options, { columnspacing: '0.8em', columnlines });
  return createFenced(open, createRow([padding, table, padding]), close);
}

function buildAugmented([left, right], options) {
  const rows = right ? left.rows.map((row, index) => [...row, ...right.rows[index]]) : left.rows;
  const leftColumnCount = left.rows[0].length - (right ? 0 : 1);
  const columnlines = rows[0].map((_, index) => (index === leftColumnCount - 1 ? 'solid' : 'none')).join(' ');
  return buildMatrix(rows, options, { columnlines });
}

function buildDeterminant([matrix], options) {
  if (matrix.type === 'matrix') return buildMatrix(matrix.rows, options, { open: '|', close: '|' });
  return createRow([createFunctionName('det'), createFenced('(', buildMathTree(matrix, options), ')')]);
}

/** Equations are aligned on their relation signs, unless one of them has none or several. */
function buildSystem(equations, options) {
  const trees = buildNodes(equations, options);
  const canAlign = equations.every(({ kind, operators }) => kind === 'relation' && operators.length === 1);
  const splitAtRelation = ({ children: [left, ...rest], role }) =>
    [left, createRow([createIdentifier(''), ...rest])].map((side) => ({ ...createRow([side]), role }));
  const rows = trees.map((tree) => (canAlign ? splitAtRelation(tree) : [tree]));
  const table = buildTable(rows, options, { columnalign: canAlign ? 'right left' : 'left', columnspacing: '0em' });
  return createFenced('{', table, '');
}

function buildPiecewise(args, options) {
  const trees = buildNodes(args, options);
  const conditionPrefix = [createText(LANGUAGE_CONVENTIONS[options.language].if), createSpace(SPACES.member)];
  const rows = [];
  for (let index = 0; index < trees.length; index += 2) {
    rows.push([trees[index], createRow([...conditionPrefix, trees[index + 1]])]);
  }
  return createFenced('{', buildTable(rows, options, { columnalign: 'left', columnspacing: '0.8em' }), '');
}

function buildSummation(args, options) {
  const [index, first, last, term] = buildNodes(args, options);
  const sigma = createLimits(createOperator('∑'), createRow([index, createOperator('='), first]), last);
  return createRow([sigma, args[3].type === 'sum' ? createFenced('(', term, ')') : term]);
}

const CONSTRUCT_BUILDERS = {
  sum: buildSummation,
  binom: (args, options) => createFenced('(', createFraction(...buildNodes(args, options), { hasRule: false }), ')'),
  system: buildSystem,
  piecewise: buildPiecewise,
  det: buildDeterminant,
  augmented: buildAugmented,
  overline: ([body], options) => createEnclosure(buildMathTree(body, options), 'top'),
};

function buildChain({ kind, operands, operators, operatorRoles = [] }, options) {
  const buildLink = (index) => {
    const role = operatorRoles[index];
    if (kind !== 'or' && kind !== 'and') return [allowBreak({ ...createOperator(operators[index]), role }, kind)];
    const space = createSpace(SPACES.statement);
    return [allowBreak(space, kind), createText(LANGUAGE_CONVENTIONS[options.language][kind]), space];
  };
  const trees = buildNodes(operands, options);
  return createRow(trees.flatMap((tree, index) => (index === 0 ? [tree] : [...buildLink(index - 1), tree])));
}

const BUILDERS = {
  standalone: ({ name }) => (/^[a-z]+$/.test(name) ? createFunctionName(name) : buildSign(name)),
  number: buildNumber,
  symbol: buildSymbol,
  constant: buildConstant,
  sum: buildSum,
  product: buildProduct,
  fraction: buildFraction,
  power: buildPower,
  postfix: ({ operator, operand }, options) => createRow([buildMathTree(operand, options), createText(operator)]),
  group: ({ bracket, body }, options) =>
    createFenced(bracket, buildMathTree(body, options), bracket === '(' ? ')' : ']'),
  abs: ({ body }, options) => createFenced('|', buildMathTree(body, options), '|'),
  root: ({ radicand, index }, options) => createRadical(...buildNodes([radicand, index].filter(Boolean), options)),
  log: buildLog,
  call: buildCall,
  construct: ({ name, args }, options) => CONSTRUCT_BUILDERS[name](args, options),
  tuple: ({ open, close, members }, options) => createFenced(open, buildMembers(members, options), close),
  set: ({ members }, options) =>
    members.length === 0 ? createIdentifier('∅') : createFenced('{', buildMembers(members, options), '}'),
  matrix: ({ rows }, options) => buildMatrix(rows, options),
  list: ({ members }, options) => buildMembers(members, options),
  chain: buildChain,
};

/** Converts a tree from parseFormula to a tree for layoutMathTree. options is { language, isDisplay }. */
export function buildMathTree(node, options) {
  const tree = BUILDERS[node.type](node, options);
  return node.role ? { ...tree, role: node.role } : tree;
}
