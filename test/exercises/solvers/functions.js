import { createInverse, getDomainStatement } from '../../oracle';

const getFormula = (definition) => definition.split(' = ')[1];

/** The sentence names the expression to find, and the math lines define its functions. */
const readExpression = ({ math, values }) => ({ answer: values.expression, definitions: math });

export default {
  'function-notation': readExpression,
  'domain-from-formula': ({ math }) => ({ answer: getDomainStatement('f(x)'), definitions: math }),
  'function-composition': readExpression,
  'inverse-functions': ({ math }) => ({
    answer: createInverse(getFormula(math[0])),
    definitions: math,
    givens: ['y = f(x)', 'x = f(y)'],
  }),
};
