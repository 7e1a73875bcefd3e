import NotationError from './NotationError';

const MAX_NESTING_DEPTH = 20;
const END_TOKEN = { type: 'end' };

/** A cursor over the tokens of text, which also tracks the enclosing delimiters. */
export default class TokenStream {
  constructor(tokens, text) {
    this.tokens = tokens;
    this.text = text;
    this.moveTo(0);
    this.delimiters = [];
  }

  moveTo(index) {
    this.index = index;
    this.current = this.tokens[index] ?? END_TOKEN;
  }

  peek(offset) {
    return this.tokens[this.index + offset] ?? END_TOKEN;
  }

  read() {
    const token = this.current;
    this.moveTo(this.index + 1);
    return token;
  }

  isAt(types) {
    return types.includes(this.current.type);
  }

  /** Reads the next token if its type is one of types, and returns that type or null. */
  accept(types) {
    return types.includes(this.current.type) ? this.read().type : null;
  }

  expectClosing(types) {
    return this.accept(types) ?? this.fail('unbalanced');
  }

  /** Runs parse one nesting level down, inside delimiter. */
  parseNested(delimiter, parse) {
    if (this.delimiters.length >= MAX_NESTING_DEPTH) this.fail('tooDeep');
    this.delimiters.push(delimiter);
    const node = parse(this);
    this.delimiters.pop();
    return node;
  }

  /** Whether the innermost bracket is a bar. Exponents and bare arguments nest with a null delimiter. */
  isInsideBars() {
    return this.delimiters.filter(Boolean).pop() === '|';
  }

  fail(code) {
    throw new NotationError(code, this.text);
  }
}
