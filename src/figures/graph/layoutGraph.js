import { createLabel } from '../labels';
import { createArrowhead, createDot, createLines, createPolygon, getDistance, interpolatePoint } from '../shapes';
import { getRegionCorners } from './clipping';
import { createViewport } from './createViewport';
import { layoutAxes } from './layoutAxes';
import { createLabelObstacle, createObstacle, DIRECTIONS, placeLabels, positionBeside } from './placeLabels';
import { traceCurve } from './traceCurve';

/** In drawing order, back to front. A label pays coverCost for each sample of the curve that it covers. */
const CURVE_STYLES = {
  asymptote: { color: 'textMuted', strokeWidth: 1.4, coverCost: 1, isDashed: true },
  reference: { color: 'textMuted', strokeWidth: 1.5, coverCost: 2 },
  secondary: { color: 'streak', strokeWidth: 2.4, coverCost: 6 },
  primary: { color: 'primary', strokeWidth: 2.4, coverCost: 6 },
};
const DASHES = [5, 6];
const LABEL_SIZE = 15;
const DOT_CLEARANCE = 4;
const AXIS_COVER_COST = 2;
const TICK_LABEL_COVER_COST = 20;
const SAMPLE_SPACING = 4;

/** Positions along a curve for its label, as fractions of its length, by preference. */
const ANCHOR_FRACTIONS = [0.9, 0.1, 0.8, 0.2, 0.7, 0.3, 0.6, 0.4, 0.5];

/** Returns points at equal distances along polyline, starting with its first point. */
function sampleEvenly(polyline) {
  const samples = [polyline[0]];
  let remaining = SAMPLE_SPACING;
  polyline.slice(1).forEach((end, index) => {
    const length = getDistance(polyline[index], end);
    for (; remaining <= length; remaining += SAMPLE_SPACING) {
      samples.push(interpolatePoint(polyline[index], end, remaining / length));
    }
    remaining -= length;
  });
  return samples;
}

function createRunArrowheads({ points, samples, isStartClipped, isEndClipped }, color) {
  // A run that only cuts a corner of the frame has no room for arrowheads.
  if (samples.length < 5) {
    return [];
  }
  return [
    ...(isStartClipped ? [createArrowhead(samples[1], points[0], { color })] : []),
    ...(isEndClipped ? [createArrowhead(samples[samples.length - 2], points[points.length - 1], { color })] : []),
  ];
}

function layoutCurve(curve, { frame, toCanvas }, language) {
  const { style = 'primary' } = curve;
  const { color, strokeWidth, coverCost, isDashed = curve.isDashed } = CURVE_STYLES[style];
  const runs = traceCurve(curve, frame).map((run) => {
    const points = run.points.map(toCanvas);
    return { ...run, points, samples: sampleEvenly(points) };
  });
  const samples = runs.flatMap((run) => run.samples);
  const hasArrowheads = style !== 'asymptote' && curve.shape !== 'ellipse';
  const label = curve.label && createLabel(curve.label, { language, size: LABEL_SIZE, color, hasHalo: true });
  const anchors =
    label && samples.length > 0 ? ANCHOR_FRACTIONS.map((part) => samples[Math.floor(part * samples.length)]) : [];

  return {
    depth: Object.keys(CURVE_STYLES).indexOf(style),
    shapes: [
      ...(curve.shape === 'ellipse'
        ? runs.map(({ points }) => createPolygon(points, { fill: color, opacity: 0.06 }))
        : []),
      createLines(
        runs.map(({ points }) => points),
        { stroke: color, strokeWidth, dashes: isDashed ? DASHES : undefined },
      ),
      ...(hasArrowheads ? runs.flatMap((run) => createRunArrowheads(run, color)) : []),
    ],
    obstacles: samples.map((sample) => createObstacle(sample, 0, coverCost)),
    candidates: anchors.flatMap((anchor) =>
      Object.keys(DIRECTIONS).map((direction) => positionBeside(label, anchor, direction, 7)),
    ),
  };
}

function layoutPoint({ x, y, isOpen, style = 'primary', label: math }, { toCanvas, unitLength }, language) {
  const center = toCanvas([x, y]);
  const { color } = CURVE_STYLES[style];
  const label = math && createLabel(math, { language, size: LABEL_SIZE, color, hasHalo: true });
  const distances = label ? [8, 14] : [];
  return {
    obstacles: [createObstacle(center, DOT_CLEARANCE)],
    dot: createDot(center, { color, isOpen, radius: unitLength < 14 ? 3 : 3.5 }),
    candidates: distances.flatMap((distance) =>
      Object.keys(DIRECTIONS).map((direction) => positionBeside(label, center, direction, distance)),
    ),
  };
}

/** The labels of points and curves choose first. An axis label moves aside for them, or is omitted. */
function layoutLabels(pointsAndCurves, axes, canvas) {
  const obstacles = [
    ...pointsAndCurves.flatMap((part) => part.obstacles),
    ...axes.flatMap(({ line }) => sampleEvenly(line)).map((sample) => createObstacle(sample, 0, AXIS_COVER_COST)),
  ];
  const axisCandidateLists = axes.flatMap(({ candidateLists }) => candidateLists);
  const annotations = placeLabels(
    pointsAndCurves.map(({ candidates }) => candidates).filter(({ length }) => length > 0),
    [...obstacles, ...axisCandidateLists.map(([label]) => createLabelObstacle(label, TICK_LABEL_COVER_COST))],
    canvas,
  );
  const axisObstacles = [...obstacles, ...annotations.map((label) => createLabelObstacle(label))];
  return [...placeLabels(axisCandidateLists, axisObstacles, canvas, { isOptional: true }), ...annotations];
}

export function layoutGraph(figure, options) {
  const viewport = createViewport(figure, options);
  const axes = layoutAxes(figure, viewport);
  const curves = (figure.curves ?? [])
    .map((curve) => layoutCurve(curve, viewport, options.language))
    .sort((first, second) => first.depth - second.depth);
  const points = (figure.points ?? []).map((point) => layoutPoint(point, viewport, options.language));
  const regions = (figure.regions ?? []).map(({ halfPlanes }) =>
    createPolygon(getRegionCorners(halfPlanes, viewport.frame).map(viewport.toCanvas), {
      fill: 'primary',
      opacity: 0.14,
    }),
  );

  return {
    width: viewport.width,
    height: viewport.height,
    layers: [
      ...axes.flatMap(({ grid }) => grid),
      ...[...axes, ...curves].flatMap(({ shapes }) => shapes),
      ...layoutLabels([...points, ...curves], axes, viewport),
      // The translucent regions cover the labels, so that their white halos are tinted too.
      ...regions,
      ...points.map(({ dot }) => dot),
    ],
  };
}
