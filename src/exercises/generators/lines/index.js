import lineEquations from './lineEquations';

export default {
  'line-equations': lineEquations,
};
