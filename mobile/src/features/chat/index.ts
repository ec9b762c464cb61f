export { AskAboutVerseButton } from './AskAboutVerseButton';
export { ConversationListScreen } from './ConversationListScreen';
