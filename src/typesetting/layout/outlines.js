const COMMAND_PATTERN = /([A-Z])([^A-Z]*)/g;
const NUMBER_PATTERN = /-?[\d.]+/g;
const SUPPORTED_COMMANDS = 'MLHVQTCZ';

// Bounded by the font's glyph count times the three script sizes.
const outlinesByGlyph = new Map();

/** Parses absolute SVG path data into [{ name, points }], with H and V rewritten as L. */
function parseOutline(pathData) {
  let [x, y] = [0, 0];
  return [...pathData.matchAll(COMMAND_PATTERN)].map(([, name, operands]) => {
    if (!SUPPORTED_COMMANDS.includes(name)) throw new Error(`Unsupported path command "${name}"`);
    const numbers = (operands.match(NUMBER_PATTERN) ?? []).map(Number);
    const coordinates = { H: [numbers[0], y], V: [x, numbers[0]] }[name] ?? numbers;
    const points = [];
    for (let index = 0; index < coordinates.length; index += 2) points.push(coordinates.slice(index, index + 2));
    if (points.length > 0) [x, y] = points[points.length - 1];
    return { name: 'HV'.includes(name) ? 'L' : name, points };
  });
}

/** Returns pathData scaled, with y pointing down, and in relative commands, which makes it independent of the glyph's position. */
function createRelativeOutline(pathData, scale) {
  // Coordinates are kept in integer tenths so that rounding errors do not accumulate along a contour.
  let current = [0, 0];
  let contourStart = current;
  let outline = '';
  for (const { name, points } of parseOutline(pathData)) {
    const scaledPoints = points.map(([x, y]) => [Math.round(x * scale * 10), Math.round(-y * scale * 10)]);
    const [originX, originY] = current;
    outline +=
      name.toLowerCase() + scaledPoints.map(([x, y]) => `${(x - originX) / 10} ${(y - originY) / 10}`).join(' ');
    current = name === 'Z' ? contourStart : scaledPoints[scaledPoints.length - 1];
    if (name === 'M') contourStart = current;
  }
  return outline;
}

/** Returns the relative outline of a glyph at scale. It is converted once per size. */
export function getOutline(pathData, scale) {
  if (!outlinesByGlyph.has(pathData)) outlinesByGlyph.set(pathData, new Map());
  const outlinesBySize = outlinesByGlyph.get(pathData);
  const size = Math.round(scale * 100);
  if (!outlinesBySize.has(size)) outlinesBySize.set(size, createRelativeOutline(pathData, size / 100));
  return outlinesBySize.get(size);
}

/** Returns the smallest and the largest x of a glyph. */
export function getHorizontalExtent(pathData) {
  const xValues = parseOutline(pathData).flatMap(({ points }) => points.map(([x]) => x));
  return [Math.min(...xValues), Math.max(...xValues)];
}
