export * from './divisions';
export { getDua, type Dua } from './duas';
export * from './names';
export * from './text';
export * from './verseKey';
