export { getCurveEquation, getCurveFunction } from './curves';
export {
  createFunction,
  createInverse,
  evaluateMath,
  getDomainStatement,
  getReducedMatrix,
  solveEquation,
  solveSystem,
} from './tools';
export { isTrueClaim } from './verification/isTrueClaim';
export { isValidStep } from './verification/isValidStep';
export { matchesReference } from './verification/matchesReference';
