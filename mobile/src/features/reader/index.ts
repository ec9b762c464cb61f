export { QuranScreen } from './browse/QuranScreen';
export { VerseDetailScreen } from './detail/VerseDetailScreen';
export { ReaderScreen } from './surah/ReaderScreen';
