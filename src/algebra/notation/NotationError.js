/** Thrown for text that is not a MathString. code is empty, unknownCharacter, unbalanced, incomplete or tooDeep. */
export default class NotationError extends Error {
  constructor(code, text) {
    super(`Cannot parse "${text}": ${code}`);
    this.code = code;
  }
}
