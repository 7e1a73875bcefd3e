import factorMonicTrinomials from './factorMonicTrinomials';

export default {
  'factor-monic-trinomials': factorMonicTrinomials,
};
