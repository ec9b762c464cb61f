export { VerseDetailScreen as default } from '@/features/reader';
