import rationalZeros from './rationalZeros';

export default {
  'rational-zeros': rationalZeros,
};
