export { AskAboutVerseButton } from './AskAboutVerseButton';
export { ConversationListScreen } from './list/ConversationListScreen';
export {
  conversationCollection,
  messageCollection,
  type Conversation,
  type Message,
} from './records';
export { ThreadScreen } from './thread/ThreadScreen';
