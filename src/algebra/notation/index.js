export { default as NotationError } from './NotationError';
export { parseMath } from './parseMath';
export { printMath } from './printMath';
export { getChildren, mapChildren, someNode, unwrapGroups } from './tree';
