import radicalEquations from './radicalEquations';
import radicalOperations from './radicalOperations';
import rationalExponents from './rationalExponents';
import rationalizeDenominators from './rationalizeDenominators';
import simplifyRadicals from './simplifyRadicals';

export default {
  'simplify-radicals': simplifyRadicals,
  'radical-operations': radicalOperations,
  'rationalize-denominators': rationalizeDenominators,
  'rational-exponents': rationalExponents,
  'radical-equations': radicalEquations,
};
