export const FLEX_ALIGNMENTS = { left: 'flex-start', center: 'center', right: 'flex-end' };
