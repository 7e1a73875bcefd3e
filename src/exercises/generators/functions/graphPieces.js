import {
  createGridGraph,
  createInterval,
  createMessage,
  drawGridInputs,
  formatPoint,
  markGridPoints,
} from '../../toolkit';

// A piece of a graph is { points, start, end }: two or three grid points from left to right, and the kind of each end:
// 'closed', 'open' or 'arrow'. With three points it is an arc that turns at the middle one.

export const [X_AXIS, Y_AXIS] = [0, 1];

const drawEndKinds = (random) =>
  random.drawMember([
    ['closed', 'open'],
    ['open', 'closed'],
    ['closed', 'closed'],
    ['open', 'open'],
  ]);
const drawMixedEndKinds = (random) => random.shuffle(['closed', 'open']);

function createPiece(inputs, heights, [start, end]) {
  return { points: inputs.map((x, index) => [x, heights[index]]), start, end };
}

export function drawSegment(random, endKinds = drawMixedEndKinds(random)) {
  return createPiece(drawGridInputs(random, 2, { minGap: 4, maxGap: 9 }), random.drawDistinct(2, -5, 5), endKinds);
}

/** Draws a ray with a moderate slope, whose endpoint is open or closed. */
export function drawRay(random) {
  const [x, y] = random.drawDistinct(2, -4, 4);
  const direction = random.drawSign();
  const points = [
    [x, y],
    [x + direction, y + random.drawSigned(1, 2)],
  ];
  const kind = random.drawMember(['closed', 'open']);
  return direction > 0
    ? { points, start: kind, end: 'arrow' }
    : { points: points.reverse(), start: 'arrow', end: kind };
}

/** Draws an arc with one open end, which turns at a peak or a valley. */
export function drawArc(random) {
  const sign = random.drawSign();
  const turn = random.drawInteger(2, 5);
  const [first, last] = random.drawDistinct(2, -5, turn - 2);
  const heights = [first, turn, last].map((height) => sign * height);
  return createPiece(drawGridInputs(random, 3, { minGap: 3, maxGap: 5 }), heights, drawMixedEndKinds(random));
}

/** Draws two pieces with a horizontal gap between them. The right one is a ray when hasRay. */
export function drawTwoPieces(random, { hasRay }) {
  const inputs = [
    random.drawInteger(-6, -4),
    random.drawInteger(-2, -1),
    random.drawInteger(1, 2),
    random.drawInteger(4, 6),
  ];
  const heights = random.drawDistinct(4, -4, 4);
  const segment = createPiece(inputs.slice(0, 2), heights.slice(0, 2), drawMixedEndKinds(random));
  if (!hasRay) return [segment, createPiece(inputs.slice(2), heights.slice(2), drawEndKinds(random))];
  const rayKinds = [random.drawMember(['closed', 'open']), 'arrow'];
  return [segment, createPiece([inputs[2], inputs[2] + 1], [heights[2], heights[2] + random.drawSign()], rayKinds)];
}

/** Returns each point of piece with its kind. The turning point of an arc is closed. */
function getLandmarks({ points, start, end }) {
  const kinds = points.length === 3 ? [start, 'closed', end] : [start, end];
  return points.map((point, index) => ({ point, kind: kinds[index] }));
}

/** Returns the interval that piece covers along axis. */
export function projectPiece(piece, axis) {
  const landmarks = getLandmarks(piece).sort((first, second) => first.point[axis] - second.point[axis]);
  const [least, greatest] = [landmarks[0], landmarks[landmarks.length - 1]];
  return createInterval(
    least.kind === 'arrow' ? -Infinity : least.point[axis],
    greatest.kind === 'arrow' ? Infinity : greatest.point[axis],
    least.kind === 'closed',
    greatest.kind === 'closed',
  );
}

function describePiece(piece) {
  const landmarks = getLandmarks(piece);
  const arrow = landmarks.find(({ kind }) => kind === 'arrow');
  const [first, second, third] = landmarks
    .filter((landmark) => landmark !== arrow)
    .map(({ point, kind }) => createMessage('figures.dot', { point: formatPoint(...point), context: kind }));
  if (arrow) return createMessage('figures.ray', { first, point: formatPoint(...arrow.point) });
  return third
    ? createMessage('figures.arc', { first, second, third })
    : createMessage('figures.segment', { first, second });
}

export function createPiecesGraph(pieces) {
  const [first, second] = pieces.map(describePiece);
  return createGridGraph({
    description: second ? createMessage('figures.twoPieces', { first, second }) : first,
    curves: pieces.map(({ points, start, end }) => ({
      shape: 'polyline',
      points,
      isSmooth: points.length === 3,
      extendsLeft: start === 'arrow',
      extendsRight: end === 'arrow',
    })),
    points: pieces
      .flatMap(getLandmarks)
      .filter(({ kind }) => kind !== 'arrow')
      .flatMap(({ point, kind }) => markGridPoints([point], { isOpen: kind === 'open' })),
  });
}
