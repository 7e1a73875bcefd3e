import domainFromFormula from './domainFromFormula';
import functionComposition from './functionComposition';
import functionNotation from './functionNotation';
import inverseFunctions from './inverseFunctions';

export default {
  'function-notation': functionNotation,
  'domain-from-formula': domainFromFormula,
  'function-composition': functionComposition,
  'inverse-functions': inverseFunctions,
};
