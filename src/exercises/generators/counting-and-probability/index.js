import basicProbability from './basicProbability';
import binomialTheorem from './binomialTheorem';
import combinations from './combinations';
import compoundProbability from './compoundProbability';
import countingAndPermutations from './countingAndPermutations';

export default {
  'counting-and-permutations': countingAndPermutations,
  combinations,
  'binomial-theorem': binomialTheorem,
  'basic-probability': basicProbability,
  'compound-probability': compoundProbability,
};
