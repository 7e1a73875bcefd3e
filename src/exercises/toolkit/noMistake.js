/** A makesMistake for a part of a solution that is always done correctly. */
export const makeNoMistake = () => false;
