import { createLabel, getMaximum, getTickStep, positionLabel } from './labels';
import { createAxis, createDot, createIntervalBar, createLines, listIntegers } from './shapes';

const MAX_WIDTH = 420;
const AXIS_INSET = 6;
const TICK_INSET = 22;
const TICK_HALF_LENGTH = 4;
const LABEL_OFFSET = 11;

/** Returns the finite endpoints and the points as { value, label, isOpen }, with closed markers last, to be on top. */
function listMarkers({ intervals = [], points = [] }) {
  const endpoints = intervals.flatMap(({ from, to, isFromClosed, isToClosed }) => [
    from && { ...from, isOpen: !isFromClosed },
    to && { ...to, isOpen: !isToClosed },
  ]);
  const markers = [...endpoints.filter(Boolean), ...points];
  return [...markers.filter(({ isOpen }) => isOpen), ...markers.filter(({ isOpen }) => !isOpen)];
}

/** Returns { value, label } once per labelled value, in increasing order of value. */
function listMarkerLabels(markers, language) {
  const mathByValue = new Map(markers.filter(({ label }) => label).map(({ value, label }) => [value, label]));
  return [...mathByValue]
    .sort(([first], [second]) => first - second)
    .map(([value, math]) => ({ value, label: createLabel(math, { language, size: 16, isDisplay: true }) }));
}

/** A line to be read: to scale, with integer ticks below it, and above it the labels that no tick gives. */
function createRuledScale([min, max], markers, { width, language }) {
  const unitLength = (width - 2 * TICK_INSET) / (max - min);
  const tickValues = listIntegers(min, max);
  const ticks = tickValues.map((value) => ({
    value,
    label: createLabel(String(value), { language, size: 13, color: 'text' }),
  }));
  const step = getTickStep(
    unitLength,
    getMaximum(
      ticks.map(({ label }) => label),
      'width',
    ) + 3,
  );
  return {
    width,
    getX: (value) => TICK_INSET + (value - min) * unitLength,
    tickValues,
    labelsBelow: ticks.filter(({ value }) => value % step === 0),
    labelsAbove: listMarkerLabels(markers, language).filter(
      ({ value, label }) => !Number.isInteger(value) || label.text !== String(value),
    ),
  };
}

/** A sketch: the markers are evenly spaced, so that close values keep readable labels. */
function createSchematicScale(markers, { width, language }) {
  const values = [...new Set(markers.map(({ value }) => value))].sort((first, second) => first - second);
  const labelsBelow = listMarkerLabels(markers, language);
  const minSpacing =
    getMaximum(
      labelsBelow.map(({ label }) => label),
      'width',
    ) + 10;
  const spacing = Math.max(width / (values.length + 1), minSpacing);
  const lineWidth = Math.max(width, spacing * values.length);
  return {
    width: lineWidth,
    getX: (value) => lineWidth / 2 + (values.indexOf(value) - (values.length - 1) / 2) * spacing,
    tickValues: [],
    labelsBelow,
    labelsAbove: [],
  };
}

export function layoutNumberLine(figure, options) {
  const markers = listMarkers(figure);
  const scaleOptions = { ...options, width: Math.min(options.width, MAX_WIDTH) };
  const { width, getX, tickValues, labelsBelow, labelsAbove } = figure.range
    ? createRuledScale(figure.range, markers, scaleOptions)
    : createSchematicScale(markers, scaleOptions);

  const above = labelsAbove.map(({ label }) => label);
  const y = getMaximum(above, 'height') + LABEL_OFFSET;
  const baseline =
    y +
    LABEL_OFFSET +
    getMaximum(
      labelsBelow.map(({ label }) => label),
      'ascent',
    );
  const labels = [
    ...labelsBelow.map(({ value, label }) => positionLabel(label, { centerX: getX(value), baseline })),
    ...labelsAbove.map(({ value, label }) => positionLabel(label, { centerX: getX(value), bottom: y - LABEL_OFFSET })),
  ];

  const [axisLeft, axisRight] = [AXIS_INSET, width - AXIS_INSET];
  const ticks = tickValues.map((value) => [-1, 1].map((side) => [getX(value), y + side * TICK_HALF_LENGTH]));
  const bars = (figure.intervals ?? []).flatMap(({ from, to }) =>
    createIntervalBar({
      left: from ? getX(from.value) : axisLeft,
      right: to ? getX(to.value) : axisRight,
      y,
      isLeftUnbounded: !from,
      isRightUnbounded: !to,
    }),
  );
  return {
    width,
    height: Math.max(y + LABEL_OFFSET, ...labels.map(({ bottom }) => bottom + 2)),
    layers: [
      ...createAxis([axisLeft, y], [axisRight, y]),
      createLines(ticks, { stroke: 'textMuted' }),
      ...bars,
      ...markers.map(({ value, isOpen }) => createDot([getX(value), y], { color: 'primary', isOpen, radius: 5.5 })),
      ...labels,
    ],
  };
}
