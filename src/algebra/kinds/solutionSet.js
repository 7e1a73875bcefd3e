import { createHint } from '../createHint';
import { areExpressionsEqual } from '../equivalence';
import { findValueFault } from '../forms';
import { getCoordinates, readSolutionSet } from './readSolutionSet';

function areCoordinatesEqual(coordinates, expectedMember, item) {
  const expectedCoordinates = getCoordinates(expectedMember);
  return (
    coordinates.length === expectedCoordinates.length &&
    coordinates.every((coordinate, index) => areExpressionsEqual(coordinate, expectedCoordinates[index], item))
  );
}

function findDifferences(answer, expected, item) {
  const matches = answer.members.map((member) =>
    expected.members.filter((candidate) => areCoordinatesEqual(getCoordinates(member), candidate, item)),
  );
  const foundMembers = matches.flat();
  return {
    extraMembers: answer.members.filter((_, index) => matches[index].length === 0),
    missingMembers: expected.members.filter((member) => !foundMembers.includes(member)),
  };
}

function areEqual(answer, expected, item) {
  if (answer.isAllReals !== expected.isAllReals) return false;
  const { extraMembers, missingMembers } = findDifferences(answer, expected, item);
  return extraMembers.length === 0 && missingMembers.length === 0;
}

function findNearMiss(answer, expected, item) {
  const { extraMembers, missingMembers } = findDifferences(answer, expected, item);
  const swappedPoint = extraMembers.find((member) =>
    missingMembers.some((missing) => areCoordinatesEqual([...getCoordinates(member)].reverse(), missing, item)),
  );
  if (swappedPoint) return createHint('swappedCoordinates', { part: swappedPoint });
  if (extraMembers.length < answer.members.length) {
    if (extraMembers.length > 0) return createHint('extraSolution', { part: extraMembers[0] });
    return createHint(missingMembers.length === 1 ? 'missingSolution' : 'missingSolutions');
  }
  const lacksPoint = expected.members[0]?.type === 'tuple' && extraMembers.some((member) => member.type !== 'tuple');
  return lacksPoint ? createHint('expectedPoint') : null;
}

export default {
  read: readSolutionSet,
  getShape: ({ members }) => members.map((member) => getCoordinates(member).length).join(),
  areEqual,
  findFormFault: findValueFault,
  findNearMiss,
};
