export { CommentaryScreen as default } from '@/features/commentary';
