import { useState } from 'react';

import { useProgress, useServices } from '../../context';
import { generateNextItem } from '../../exercises';
import { PLACEMENT_REQUESTS, scorePlacement } from '../../progress';

function appendItem(items, random) {
  return [...items, generateNextItem({ ...PLACEMENT_REQUESTS[items.length], previousItems: items, random })];
}

/** Runs the placement test. result is null until the last answer, and nothing is stored before then. */
export default function usePlacementTest() {
  const { random } = useServices();
  const { completePlacement } = useProgress();
  const [items, setItems] = useState(() => appendItem([], random));
  const [outcomes, setOutcomes] = useState([]);
  const itemIndex = items.length - 1;
  const item = items[itemIndex];

  /** optionIndex is null for "I don't know". */
  function submitAnswer(optionIndex) {
    const nextOutcomes = [...outcomes, optionIndex === item.correctOptionIndex ? 'correct' : 'wrong'];
    setOutcomes(nextOutcomes);
    if (nextOutcomes.length < PLACEMENT_REQUESTS.length) {
      setItems(appendItem(items, random));
    } else {
      completePlacement(nextOutcomes);
    }
  }

  const result = outcomes.length === PLACEMENT_REQUESTS.length ? scorePlacement(outcomes) : null;
  return { item, itemIndex, result, submitAnswer };
}
