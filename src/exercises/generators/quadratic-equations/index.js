import completingTheSquare from './completingTheSquare';
import quadraticFormula from './quadraticFormula';
import quadraticWordProblems from './quadraticWordProblems';
import squareRootProperty from './squareRootProperty';

export default {
  'square-root-property': squareRootProperty,
  'completing-the-square': completingTheSquare,
  'quadratic-formula': quadraticFormula,
  'quadratic-word-problems': quadraticWordProblems,
};
