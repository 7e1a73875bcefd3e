import combineLikeTerms from './combineLikeTerms';
import distributiveProperty from './distributiveProperty';
import evaluateExpressions from './evaluateExpressions';
import translatePhrases from './translatePhrases';

export default {
  'evaluate-expressions': evaluateExpressions,
  'combine-like-terms': combineLikeTerms,
  'distributive-property': distributiveProperty,
  'translate-phrases': translatePhrases,
};
