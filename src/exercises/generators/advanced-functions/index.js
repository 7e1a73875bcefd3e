import advancedInverses from './advancedInverses';
import averageRateOfChange from './averageRateOfChange';
import compositeFunctionDomains from './compositeFunctionDomains';
import increasingDecreasingIntervals from './increasingDecreasingIntervals';
import piecewiseFunctions from './piecewiseFunctions';

export default {
  'piecewise-functions': piecewiseFunctions,
  'increasing-decreasing-intervals': increasingDecreasingIntervals,
  'average-rate-of-change': averageRateOfChange,
  'composite-function-domains': compositeFunctionDomains,
  'advanced-inverses': advancedInverses,
};
