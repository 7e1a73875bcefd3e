import arithmeticSequences from './arithmeticSequences';
import arithmeticSeries from './arithmeticSeries';
import finiteGeometricSeries from './finiteGeometricSeries';
import geometricSequences from './geometricSequences';
import infiniteGeometricSeries from './infiniteGeometricSeries';
import sequenceTerms from './sequenceTerms';

export default {
  'sequence-terms': sequenceTerms,
  'arithmetic-sequences': arithmeticSequences,
  'geometric-sequences': geometricSequences,
  'arithmetic-series': arithmeticSeries,
  'finite-geometric-series': finiteGeometricSeries,
  'infinite-geometric-series': infiniteGeometricSeries,
};
