import { createFactStep, formatMath, formatPolynomial, formatSum, formatValue } from '../toolkit';

/** Formats the term in one column of the division. A zero keeps its power, as in 0x^2, to hold the column. */
function formatColumnTerm(coefficient, degree) {
  if (degree === 0) return formatValue(coefficient);
  return formatMath`${coefficient === 0 ? '0' : coefficient}x^${degree}`;
}

/** Formats coefficients as consecutive terms, the first of which has leadingDegree. */
function formatColumnTerms(coefficients, leadingDegree) {
  return coefficients.map((coefficient, index) => formatColumnTerm(coefficient, leadingDegree - index));
}

/** Divides the leading terms and multiplies back. Returns the step, the quotient's coefficient and the product row. */
function divideAndMultiply({ row, degree, divisor, isFirstRound }, makesMistake) {
  const termDegree = degree - divisor.length + 1;
  const [leadingTerm, divisorTerm] = [
    formatColumnTerm(row[0], degree),
    formatColumnTerm(divisor[0], divisor.length - 1),
  ];
  const formatQuotient = (value) => formatMath`${leadingTerm}/${divisorTerm} = ${formatColumnTerm(value, termDegree)}`;
  const formatRow = (value, productRow) =>
    formatMath`${formatColumnTerm(value, termDegree)}(${formatPolynomial(divisor)}) = ${formatSum(formatColumnTerms(productRow, degree))}`;

  const exactCoefficient = row[0] / divisor[0];
  const flipsSign =
    termDegree === 0 &&
    !isFirstRound &&
    makesMistake('division:mistakes.flipQuotientSign', { quotient: formatQuotient(exactCoefficient) });
  const coefficient = flipsSign ? -exactCoefficient : exactCoefficient;

  const exactProduct = divisor.map((value) => value * coefficient);
  const multipliesFirstOnly =
    isFirstRound &&
    makesMistake('division:mistakes.multiplyFirstOnly', { product: formatRow(coefficient, exactProduct) });
  const product = multipliesFirstOnly ? [exactProduct[0], ...divisor.slice(1)] : exactProduct;

  const math = `${formatQuotient(coefficient)}, ${formatRow(coefficient, product)}`;
  return {
    step: createFactStep('division:steps.divideAndMultiply', math, { leadingTerm, divisorTerm }),
    coefficient,
    product,
  };
}

/** Formats the subtraction in the first column after the leading one where product is nonzero, or else the leading one. */
function formatColumnDifference(row, product, leadingDegree) {
  const index = product.slice(1).findIndex((coefficient) => coefficient !== 0) + 1;
  const degree = leadingDegree - index;
  const [term, subtrahend] = [row, product].map((coefficients) => formatColumnTerm(coefficients[index], degree));
  return formatMath`${term} - (${subtrahend}) = ${row[index] - product[index]}x^${degree}`;
}

/** Subtracts product from row. Returns the step and the columns that remain, without the cancelled first one. */
function subtractRow({ row, degree, laterColumns, isFirstRound }, product, makesMistake) {
  const formatRow = (coefficients) => formatSum(formatColumnTerms(coefficients, degree));
  const addMistake = isFirstRound ? 'division:mistakes.addRow' : 'division:mistakes.addLaterRow';
  const addsRow =
    laterColumns.length > 0 && makesMistake(addMistake, { difference: formatColumnDifference(row, product, degree) });

  const omitsPlaceholder =
    isFirstRound &&
    row.length === 2 &&
    row[1] === 0 &&
    Boolean(laterColumns[0]) &&
    makesMistake('division:mistakes.omitPlaceholder', { placeholder: formatColumnTerm(0, degree - 1) });
  const [minuend, waitingColumns] = omitsPlaceholder
    ? [
        [row[0], laterColumns[0]],
        [...laterColumns.slice(1), 0],
      ]
    : [row, laterColumns];
  const minuendMath = omitsPlaceholder
    ? formatMath`${row[0]}x^${degree} + ${laterColumns[0]}x^${degree - 2}`
    : formatRow(row);

  const result = minuend.map((value, index) =>
    addsRow && index > 0 ? value + product[index] : value - product[index],
  );
  const resultMath = formatPolynomial([...result, ...laterColumns.map(() => 0)]);
  const math = formatMath`(${minuendMath}) - (${formatRow(product)}) = ${resultMath}`;
  const step =
    waitingColumns.length > 0
      ? createFactStep('division:steps.subtract', math, {
          nextTerm: formatColumnTerm(waitingColumns[0], degree - row.length),
        })
      : createFactStep('division:steps.subtractLast', math);
  return { step, columns: [...result.slice(1), ...waitingColumns] };
}

function createPlaceholderStep(dividend) {
  const terms = formatColumnTerms(dividend, dividend.length - 1);
  const math = `${formatPolynomial(dividend)} = ${formatSum(terms)}`;
  return createFactStep('division:steps.insertPlaceholders', math, {}, { isAside: true });
}

/**
 * Divides the polynomial dividend by divisor, of degree 1 or more and at most that of dividend. Both are arrays of
 * integer coefficients, as are the quotient and remainder that it returns. steps holds two facts for each nonzero term
 * of the quotient, and figure the whole layout. Returns null if a coefficient of the quotient is not an integer.
 */
export function dividePolynomials(dividend, divisor, makesMistake) {
  const steps = dividend.slice(0, -1).includes(0) ? [createPlaceholderStep(dividend)] : [];
  const quotient = [];
  const rows = [];
  let columns = dividend;

  while (columns.length >= divisor.length) {
    if (columns[0] % divisor[0] !== 0) return null;
    if (columns[0] === 0) {
      quotient.push(0);
      columns = columns.slice(1);
      continue;
    }
    const column = quotient.length;
    const degree = columns.length - 1;
    const row = columns.slice(0, divisor.length);
    const round = { row, degree, divisor, laterColumns: columns.slice(divisor.length), isFirstRound: column === 0 };
    const { step, coefficient, product } = divideAndMultiply(round, makesMistake);
    const subtraction = subtractRow(round, product, makesMistake);

    if (column > 0) rows.push({ column, terms: formatColumnTerms(row, degree) });
    rows.push({ column, terms: formatColumnTerms(product, degree), isSubtracted: true });
    steps.push(step, subtraction.step);
    quotient.push(coefficient);
    columns = subtraction.columns;
  }

  const leadingIndex = columns.findIndex((coefficient) => coefficient !== 0);
  const remainder = leadingIndex === -1 ? [0] : columns.slice(leadingIndex);
  rows.push({ column: dividend.length - remainder.length, terms: formatColumnTerms(remainder, remainder.length - 1) });
  const figure = {
    type: 'longDivision',
    divisor: formatPolynomial(divisor),
    dividend: formatColumnTerms(dividend, dividend.length - 1),
    quotient: formatColumnTerms(quotient, quotient.length - 1),
    rows,
  };
  return { steps, quotient, remainder, figure };
}
