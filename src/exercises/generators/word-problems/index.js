import geometryProblems from './geometryProblems';
import mixtureProblems from './mixtureProblems';
import motionProblems from './motionProblems';
import numberProblems from './numberProblems';
import percentProblems from './percentProblems';

export default {
  'number-problems': numberProblems,
  'percent-problems': percentProblems,
  'geometry-problems': geometryProblems,
  'mixture-problems': mixtureProblems,
  'motion-problems': motionProblems,
};
