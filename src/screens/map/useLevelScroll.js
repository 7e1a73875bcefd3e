import { useState } from 'react';

import { LEVELS } from '../../content';

/** A level becomes active when its heading is this close to the level tabs. */
const ACTIVATION_DISTANCE = 120;

const MEASURED_PARTS = ['viewport', 'header', 'tabs', ...LEVELS];

/** Tracks which level section is under the sticky tabs. Offsets derive from the heights of the Map's parts. */
export default function useLevelScroll() {
  const [heights, setHeights] = useState(Object.fromEntries(MEASURED_PARTS.map((part) => [part, 0])));
  const [activeLevel, setActiveLevel] = useState(LEVELS[0]);

  function createLayoutHandler(part) {
    return (event) => {
      const { height } = event.nativeEvent.layout;
      setHeights((previousHeights) => ({ ...previousHeights, [part]: height }));
    };
  }

  function getLevelOffset(level) {
    const earlierLevels = LEVELS.slice(0, LEVELS.indexOf(level));
    return earlierLevels.reduce((offset, earlierLevel) => offset + heights[earlierLevel], heights.header);
  }

  function handleScroll(event) {
    const offset = event.nativeEvent.contentOffset.y + ACTIVATION_DISTANCE;
    setActiveLevel(LEVELS.filter((level) => getLevelOffset(level) <= offset).pop() ?? LEVELS[0]);
  }

  const isMeasured = MEASURED_PARTS.every((part) => heights[part] > 0);
  return { activeLevel, heights, isMeasured, createLayoutHandler, getLevelOffset, handleScroll };
}
