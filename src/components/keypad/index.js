export { default as AnswerField } from './AnswerField';
export { default as Keypad } from './Keypad';
export { default as useAnswerEditor } from './useAnswerEditor';
