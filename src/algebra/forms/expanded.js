import { createHint } from '../createHint';
import { findSimplifiedAnswerFault, isPolynomialGroup } from './simplified';
import { isProperFraction } from './simplifiedFraction';
import { createTerm, joinTerms } from './terms';

/** Requires a sum of monomials with like terms combined. The remainder of a division may follow as a proper fraction. */
export function findExpandedFault(answer, expected = answer) {
  const terms =
    answer.type === 'sum' ? answer.terms.map(({ node, sign }) => createTerm(node, sign)) : [createTerm(answer)];
  const groupedTerm = terms.find((term) => term.numerators.some(isPolynomialGroup) && !isProperFraction(term));
  if (!groupedTerm) return findSimplifiedAnswerFault(answer, expected, { allowsIdentities: true });
  return createHint(
    groupedTerm.fractions.some((fraction) => isPolynomialGroup(fraction.numerator)) ? 'undividedSum' : 'notExpanded',
    {
      part: joinTerms([groupedTerm]),
    },
  );
}
