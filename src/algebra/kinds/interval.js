import { createHint } from '../createHint';
import { findValueFault } from '../forms';
import { findIntervalFault } from '../forms/interval';
import NumberLine, { getPosition } from './NumberLine';
import { listRanges, readRegion } from './readRegion';

function read(tree, { variables }) {
  const region = readRegion(tree, variables);
  if (!region) return null;
  const ranges = listRanges(region);
  const values = ranges.flatMap(({ from, to }) => [from, to]).filter((endpoint) => typeof endpoint !== 'number');
  return values.some((value) => Number.isNaN(getPosition(value))) ? null : { region, ranges, values };
}

function compareRegions(answer, expected, item) {
  const line = new NumberLine([...expected.values, ...answer.values], item);
  const coverage = line.getCoverage(answer.region);
  const expectedCoverage = line.getCoverage(expected.region);
  return {
    line,
    coverage,
    wrongCells: line.cells.filter((cell) => coverage[cell] !== expectedCoverage[cell]),
    emptyInterval: [...answer.ranges, ...expected.ranges].find(
      (range) => range.source && !line.getCoverage(range).includes(true),
    ),
  };
}

function areEqual(answer, expected, item) {
  const { wrongCells, emptyInterval } = compareRegions(answer, expected, item);
  return wrongCells.length === 0 && !emptyInterval;
}

function findFormFault(answer, expected, item) {
  if (item.requiredForm !== 'interval') return findValueFault(answer, expected, item);
  return findIntervalFault(answer, new NumberLine(answer.values, item));
}

function findNearMiss(answer, expected, item) {
  const { line, coverage, wrongCells, emptyInterval } = compareRegions(answer, expected, item);
  if (emptyInterval) return createHint('reversedEndpoints', { part: emptyInterval.source });
  if (wrongCells.some((cell) => cell % 2 === 0)) return null;
  const [cell] = wrongCells;
  const part = line.getEndpoint(cell);
  const isEndpoint = coverage[cell - 1] !== coverage[cell + 1];
  if (coverage[cell]) return createHint(isEndpoint ? 'endpointNotIncluded' : 'extraPoint', { part });
  return createHint(isEndpoint ? 'endpointIncluded' : 'missingPoint', { part });
}

export default { read, getShape: ({ values }) => values.length, areEqual, findFormFault, findNearMiss };
