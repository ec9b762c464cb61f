export * from './divisions';
export { getDua } from './duas';
export * from './names';
export { parseReference, type Reference } from './reference';
export * from './text';
export * from './verseKey';
export { findCitedKeys, formatCitations } from './citations';
