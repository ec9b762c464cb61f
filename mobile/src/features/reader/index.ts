export { VerseDetailScreen } from './detail/VerseDetailScreen';
export { QuranScreen } from './QuranScreen';
