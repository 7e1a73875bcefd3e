export { generateItem, generateNextItem } from './generateItem';
export { gradeAnswer } from './gradeAnswer';
