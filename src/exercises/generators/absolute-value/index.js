import absoluteValueBothSides from './absoluteValueBothSides';
import absoluteValueEquations from './absoluteValueEquations';
import absoluteValueGraphs from './absoluteValueGraphs';
import absoluteValueGreaterThan from './absoluteValueGreaterThan';
import absoluteValueLessThan from './absoluteValueLessThan';

export default {
  'absolute-value-equations': absoluteValueEquations,
  'absolute-value-both-sides': absoluteValueBothSides,
  'absolute-value-less-than': absoluteValueLessThan,
  'absolute-value-greater-than': absoluteValueGreaterThan,
  'absolute-value-graphs': absoluteValueGraphs,
};
