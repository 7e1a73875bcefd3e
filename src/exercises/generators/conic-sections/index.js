import circles from './circles';
import conicVerticesAndFoci from './conicVerticesAndFoci';
import distanceAndMidpoint from './distanceAndMidpoint';
import ellipses from './ellipses';
import hyperbolas from './hyperbolas';
import nonlinearSystems from './nonlinearSystems';
import parabolas from './parabolas';

export default {
  'distance-and-midpoint': distanceAndMidpoint,
  circles,
  parabolas,
  ellipses,
  hyperbolas,
  'conic-vertices-and-foci': conicVerticesAndFoci,
  'nonlinear-systems': nonlinearSystems,
};
