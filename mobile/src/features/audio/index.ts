export { useCurrentVerseKey } from './audioContext';
export { AudioProvider } from './AudioProvider';
export { AudioSection } from './AudioSection';
export { PlayButton } from './PlayButton';
export { PlayerBar } from './player/PlayerBar';
export { RecitationPrefetcher } from './RecitationPrefetcher';
export { SurahAudioControls } from './SurahAudioControls';
