export { AudioProvider } from './AudioProvider';
export { AudioSection } from './AudioSection';
export { PlayButton } from './PlayButton';
export { PlayerBar } from './PlayerBar';
export { RecitationPrefetcher } from './RecitationPrefetcher';
