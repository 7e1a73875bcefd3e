/** Lets only the first move that asks about a mistake make it, since the explanation names that move. */
export function limitToFirstUse(makesMistake) {
  const askedNames = new Set();
  return (name, values) => !askedNames.has(name) && askedNames.add(name) && makesMistake(name, values);
}
