/** The solver for a prompt whose last line is the expression or statement to work on, after any definitions. */
export function readPrompt({ math }) {
  return { answer: math[math.length - 1], definitions: math.slice(0, -1) };
}
