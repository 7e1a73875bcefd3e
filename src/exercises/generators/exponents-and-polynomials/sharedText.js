/** Returns the key of a text that the subtopics of this topic share. */
export const getSharedKey = (name) => `exponents-and-polynomials:shared.${name}`;
