/** Returns a makesMistake that makes each mistake only at its first opportunity, which its explanation names. */
export function limitToFirstUse(makesMistake) {
  const usedNames = new Set();
  return (name, values) => {
    if (usedNames.has(name)) return false;
    usedNames.add(name);
    return makesMistake(name, values);
  };
}
