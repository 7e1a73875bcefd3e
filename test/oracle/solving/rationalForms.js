import { ONE, toInteger } from '../arithmetic/numbers';
import { addPolynomials, multiplyPolynomials, negatePolynomial, raisePolynomial } from '../arithmetic/polynomials';
import { isMatrix } from '../arithmetic/values';
import { evaluateNode } from '../evaluation/compileExpression';
import { getVariables, isConstruct, isEllipsis } from '../evaluation/nodes';

const MAX_EXPONENT = 12;
const UNIT = [ONE];

const multiplyParts = (a, b) => (a === UNIT ? b : b === UNIT ? a : multiplyPolynomials(a, b));
const negateForm = ({ numerator, denominator }) => ({ numerator: negatePolynomial(numerator), denominator });
const invertForm = ({ numerator, denominator }) => ({ numerator: denominator, denominator: numerator });

function addForms(a, b) {
  const numerator = addPolynomials(
    multiplyParts(a.numerator, b.denominator),
    multiplyParts(b.numerator, a.denominator),
  );
  return { numerator, denominator: multiplyParts(a.denominator, b.denominator) };
}

function multiplyForms(a, b) {
  return {
    numerator: multiplyParts(a.numerator, b.numerator),
    denominator: multiplyParts(a.denominator, b.denominator),
  };
}

function raiseForm(form, exponent) {
  if (exponent < 0) return raiseForm(invertForm(form), -exponent);
  return {
    numerator: raisePolynomial(form.numerator, exponent),
    denominator: raisePolynomial(form.denominator, exponent),
  };
}

function combineBranches(branchLists, combine) {
  if (branchLists.includes(null)) return null;
  return branchLists.reduce((left, right) => left.flatMap((a) => right.map((b) => combine(a, b))));
}

/**
 * Writes node as { numerator, denominator } polynomials, one form per branch of its absolute values and piecewise
 * definitions, or returns null if it is not rational. monomials gives the polynomial that each variable stands for,
 * and point the values of the other variables.
 */
export function getRationalForms(node, monomials, point) {
  const convert = (child) => getRationalForms(child, monomials, point);
  const isVariable = (child) => getVariables(child).some((name) => name in monomials);
  if (isEllipsis(node)) return null;
  if (!isVariable(node)) {
    const value = evaluateNode(node, point);
    return isMatrix(value) ? null : [{ numerator: [value], denominator: UNIT }];
  }
  switch (node.type) {
    case 'symbol':
      return [{ numerator: monomials[node.name], denominator: UNIT }];
    case 'sum': {
      const terms = node.terms.map(({ sign, node: term }) =>
        sign === '-' ? (convert(term)?.map(negateForm) ?? null) : convert(term),
      );
      return combineBranches(terms, addForms);
    }
    case 'product':
      return combineBranches(
        node.factors.map((factor) => convert(factor.node)),
        multiplyForms,
      );
    case 'fraction':
      return combineBranches([convert(node.numerator), convert(node.denominator)], (a, b) =>
        multiplyForms(a, invertForm(b)),
      );
    case 'power': {
      const exponent = isVariable(node.exponent) ? NaN : toInteger(evaluateNode(node.exponent, point));
      return Math.abs(exponent) <= MAX_EXPONENT
        ? (convert(node.base)?.map((form) => raiseForm(form, exponent)) ?? null)
        : null;
    }
    case 'abs':
      return convert(node.body)?.flatMap((form) => [form, negateForm(form)]) ?? null;
    default: {
      if (!isConstruct(node, 'piecewise')) return null;
      const pieces = node.args.filter((_, index) => index % 2 === 0).map(convert);
      return pieces.includes(null) ? null : pieces.flat();
    }
  }
}
