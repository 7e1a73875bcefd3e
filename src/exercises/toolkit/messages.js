/**
 * Returns a message. A key without a namespace is relative to the subtopic's entry in its topic's locale file.
 * A value is a number, a Fraction, an irrational, a MathString or another message.
 */
export function createMessage(key, values = {}) {
  return { key, values };
}

/** Returns the message for name in one section of the subtopic's entry, or for name itself if it has a namespace. */
export function createSectionMessage(section, name, values) {
  return createMessage(name.includes(':') ? name : `${section}.${name}`, values);
}

/** Returns a prompt with the text prompts.<name> above one MathString or an array of them. */
export function createPrompt(name, math = [], values = {}) {
  return { text: createSectionMessage('prompts', name, values), math: [math].flat() };
}
