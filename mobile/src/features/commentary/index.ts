export { ExplainButton } from './ExplainButton';
export { RelatedVerses } from './RelatedVerses';
export { CommentaryScreen } from './CommentaryScreen';
