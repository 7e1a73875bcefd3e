export const findExpressionFault = () => null;
export const findEquationFault = () => null;
export const findValueFault = () => null;
