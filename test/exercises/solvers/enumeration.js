/** Returns the integers from 1 to last. */
export function listIntegers(last) {
  return Array.from({ length: last }, (_, index) => index + 1);
}

/** Returns one entry per item, holding the index of its kind: counts of 2 and 1 give [0, 0, 1]. */
export function listItems(...kindCounts) {
  return kindCounts.flatMap((count, kind) => Array(count).fill(kind));
}

/** Returns every sequence that takes one member from each of optionLists. */
export function listSequences(optionLists) {
  return optionLists.reduce(
    (sequences, options) => sequences.flatMap((sequence) => options.map((option) => [...sequence, option])),
    [[]],
  );
}

/** Returns every ordered selection of size items. Equal items at different indices count as different. */
export function listArrangements(items, size) {
  if (size === 0) return [[]];
  return items.flatMap((item, index) => {
    const otherItems = items.filter((_, otherIndex) => otherIndex !== index);
    return listArrangements(otherItems, size - 1).map((rest) => [item, ...rest]);
  });
}

/** Returns every unordered selection of size items. Equal items at different indices count as different. */
export function listSubsets(items, size) {
  if (size === 0) return [[]];
  return items.flatMap((item, index) => listSubsets(items.slice(index + 1), size - 1).map((rest) => [item, ...rest]));
}

export function countMatches(members, isMatch) {
  return members.filter(isMatch).length;
}
