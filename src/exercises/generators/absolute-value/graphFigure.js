import { createFraction, createMessage, formatMath, formatPoint, getDenominator } from '../../toolkit';

// A function is a|x - h| + k.

export const FRAME_RADIUS = 8;

export const formatFunction = ({ a, h, k }) => formatMath`${a}|x - ${h}| + ${k}`;

/** Returns the points at a horizontal distance of run from the corner, with the corner between them. */
export function getMarkedPoints({ a, h, k, run = getDenominator(createFraction(a)) }) {
  const y = k + Number(createFraction(a).mul(run));
  return [
    [h - run, y],
    [h, k],
    [h + run, y],
  ];
}

export function createGraph(parameters) {
  const points = getMarkedPoints(parameters);
  const [left, corner, right] = points.map((point) => formatPoint(...point));
  return {
    type: 'graph',
    description: createMessage('figure', { left, corner, right }),
    xRange: [-FRAME_RADIUS, FRAME_RADIUS],
    yRange: [-FRAME_RADIUS, FRAME_RADIUS],
    curves: [{ shape: 'polyline', points, extendsLeft: true, extendsRight: true }],
    points: points.map(([x, y]) => ({ x, y })),
  };
}
