export { QuranScreen } from './QuranScreen';
