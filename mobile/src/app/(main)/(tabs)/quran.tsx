export { QuranScreen as default } from '@/features/reader';
