const findZeros = ({ math }) => ({ answer: 'f(x) = 0', definitions: math });

export default {
  'rational-zeros': findZeros,
};
