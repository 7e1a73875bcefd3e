import lineEquations from './lineEquations';
import parallelPerpendicularLines from './parallelPerpendicularLines';
import pointsAndIntercepts from './pointsAndIntercepts';
import slope from './slope';
import slopeInterceptForm from './slopeInterceptForm';

export default {
  'points-and-intercepts': pointsAndIntercepts,
  slope,
  'slope-intercept-form': slopeInterceptForm,
  'line-equations': lineEquations,
  'parallel-perpendicular-lines': parallelPerpendicularLines,
};
