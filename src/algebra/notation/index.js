export { default as NotationError } from './NotationError';
export { parseMath } from './parseMath';
export { printMath } from './printMath';
export { createGroup, createNumber, getChildren, isAtom, mapChildren, someNode, unwrapGroups } from './tree';
