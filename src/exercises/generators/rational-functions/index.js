import horizontalSlantAsymptotes from './horizontalSlantAsymptotes';
import partialFractions from './partialFractions';
import variation from './variation';
import verticalAsymptotesAndHoles from './verticalAsymptotesAndHoles';

export default {
  'vertical-asymptotes-and-holes': verticalAsymptotesAndHoles,
  'horizontal-slant-asymptotes': horizontalSlantAsymptotes,
  variation,
  'partial-fractions': partialFractions,
};
