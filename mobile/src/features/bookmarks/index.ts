export { bookmarkCollection } from './bookmark';
export { BookmarkButton } from './BookmarkButton';
export { BookmarkList } from './BookmarkList';
