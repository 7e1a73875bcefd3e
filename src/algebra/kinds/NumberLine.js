import { areExpressionsEqual } from '../equivalence';
import { toRational } from '../exact/toExactValue';
import { compileExpression } from '../numeric/compileExpression';
import { isReal } from '../numeric/estimate';

/** Returns the real value of a constant expression tree, or NaN. */
export function getPosition(node) {
  const rational = toRational(node);
  if (rational) return rational.valueOf();
  const estimate = compileExpression(node)();
  return isReal(estimate) ? estimate.value.re : NaN;
}

/**
 * The real line, cut at the given endpoints into cells: cell 2k + 1 is the k-th distinct endpoint, and the even cells
 * are the open intervals around them. Two regions are equal when they cover the same cells.
 */
export default class NumberLine {
  constructor(endpoints, options) {
    this.cuts = [];
    endpoints.forEach((node) => {
      const cut = this.cuts.find(({ nodes }) => areExpressionsEqual(node, nodes[0], options));
      if (cut) cut.nodes.push(node);
      else this.cuts.push({ nodes: [node], position: getPosition(node) });
    });
    this.cuts.sort((first, second) => first.position - second.position);
    this.cells = Array.from({ length: 2 * this.cuts.length + 1 }, (_, cell) => cell);
  }

  getCell(endpoint) {
    if (typeof endpoint === 'number') return endpoint < 0 ? -1 : this.cells.length;
    return 2 * this.cuts.findIndex(({ nodes }) => nodes.includes(endpoint)) + 1;
  }

  /** Returns the endpoint of an odd cell, as it was written last. */
  getEndpoint(cell) {
    const { nodes } = this.cuts[(cell - 1) / 2];
    return nodes[nodes.length - 1];
  }

  /** Returns, for each cell, whether region covers it. */
  getCoverage(region) {
    if (!region.parts) {
      const firstCell = this.getCell(region.from) + (region.isFromClosed ? 0 : 1);
      const lastCell = this.getCell(region.to) - (region.isToClosed ? 0 : 1);
      return this.cells.map((cell) => cell >= firstCell && cell <= lastCell);
    }
    if (region.operation === 'enumeration') return this.getEnumerationCoverage(region.parts);
    const coverages = region.parts.map((part) => this.getCoverage(part));
    return this.cells.map((cell) => {
      if (region.operation === 'intersection') return coverages.every((coverage) => coverage[cell]);
      const isCovered = coverages.some((coverage) => coverage[cell]);
      return region.operation === 'union' ? isCovered : !isCovered;
    });
  }

  /** A comma means "and" in x > 1, x < 4 and before x ≠ 3, but "or" between disjoint parts, as in x < 1, x > 4. */
  getEnumerationCoverage(parts) {
    const exclusions = parts.filter((part) => part.operation === 'complement');
    const inclusions = parts.filter((part) => part.operation !== 'complement');
    const intersection = { operation: 'intersection', parts: inclusions };
    const isConjunction = !inclusions.some((part) => part.source) && this.getCoverage(intersection).includes(true);
    const included = isConjunction ? intersection : { operation: 'union', parts: inclusions };
    return this.getCoverage({ operation: 'intersection', parts: [included, ...exclusions] });
  }
}
