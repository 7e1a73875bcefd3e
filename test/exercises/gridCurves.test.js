import { createRandom } from '../../src/exercises/random';
import { createGridGraph, createRange, drawGridInputs, drawWavePoints } from '../../src/exercises/toolkit';

const SEEDS = createRange(1, 50);

test('drawGridInputs stays within the default frame', () => {
  const inputs = SEEDS.flatMap((seed) => drawGridInputs(createRandom(seed), 7, { maxGap: 3 }));
  expect([Math.min(...inputs), Math.max(...inputs)]).toEqual([-6, 6]);
});

test('drawWavePoints puts each point on its side of the level', () => {
  const sides = [1, 0, -1, 0, 1];
  for (const seed of SEEDS) {
    const points = drawWavePoints(createRandom(seed), sides, { getLevel: (x) => x + 2 });
    expect(points.map(([x, y]) => Math.sign(y - x - 2))).toEqual(sides);
  }
});

test('createGridGraph widens its frame to leave a margin around a distant point', () => {
  const graph = createGridGraph({ curves: [], points: [{ x: 8, y: -6 }] });
  expect(graph).toMatchObject({ xRange: [-6, 9], yRange: [-7, 6] });
});
