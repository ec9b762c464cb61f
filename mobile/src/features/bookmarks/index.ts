export { BookmarkButton } from './BookmarkButton';
export { BookmarkList } from './BookmarkList';
