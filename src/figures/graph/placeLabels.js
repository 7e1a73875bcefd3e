import { positionLabel } from '../labels';

const CLEARANCE = 2;
const BOX_OVERLAP_COST = 1000;
const OUTSIDE_COST = 10000;

/** In the order that labels of points and curves prefer. */
export const DIRECTIONS = {
  aboveRight: [1, -1],
  aboveLeft: [-1, -1],
  belowRight: [1, 1],
  belowLeft: [-1, 1],
  above: [0, -1],
  right: [1, 0],
  below: [0, 1],
  left: [-1, 0],
};

/** Positions label at distance from a point, in direction, a key of DIRECTIONS. */
export function positionBeside(label, [x, y], direction, distance) {
  const [dx, dy] = DIRECTIONS[direction];
  const offset = distance / Math.hypot(dx, dy);
  return positionLabel(label, {
    centerX: x + dx * (offset + label.width / 2),
    centerY: y + dy * (offset + label.height / 2),
  });
}

export function areBoxesOverlapping(first, second, clearance) {
  return (
    first.left < second.right + clearance &&
    second.left < first.right + clearance &&
    first.top < second.bottom + clearance &&
    second.top < first.bottom + clearance
  );
}

function getCost(candidate, obstacles, { width, height }) {
  const isOutside = candidate.left < 0 || candidate.top < 0 || candidate.right > width || candidate.bottom > height;
  return obstacles.reduce(
    (total, obstacle) => total + (areBoxesOverlapping(candidate, obstacle, CLEARANCE) ? obstacle.cost : 0),
    isOutside ? OUTSIDE_COST : 0,
  );
}

/** Returns a square obstacle around a point. A label that covers it pays cost. */
export function createObstacle([x, y], radius, cost = BOX_OVERLAP_COST) {
  return { left: x - radius, top: y - radius, right: x + radius, bottom: y + radius, cost };
}

/** Returns the first of the candidates that cost least. */
function chooseCandidate(candidates, obstacles, canvas) {
  let best = { cost: Infinity };
  for (const label of candidates) {
    const cost = getCost(label, obstacles, canvas);
    if (cost === 0) {
      return { label, cost };
    }
    best = cost < best.cost ? { label, cost } : best;
  }
  return best;
}

export function createLabelObstacle(label, cost = BOX_OVERLAP_COST) {
  return { ...label, cost };
}

/**
 * Chooses, from each list of positioned labels in candidateLists, the one that stays in the canvas and covers the least
 * of the obstacles and of the labels chosen before it. With isOptional, a label is omitted rather than put on a point
 * or on another label.
 */
export function placeLabels(candidateLists, obstacles, canvas, { isOptional = false } = {}) {
  const labels = [];
  const allObstacles = [...obstacles];
  for (const candidates of candidateLists) {
    const { label, cost } = chooseCandidate(candidates, allObstacles, canvas);
    if (!isOptional || cost < BOX_OVERLAP_COST) {
      labels.push(label);
      allObstacles.push(createLabelObstacle(label));
    }
  }
  return labels;
}
