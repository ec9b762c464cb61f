export { ExplainButton } from './ExplainButton';
export { RelatedVerses } from './RelatedVerses';
