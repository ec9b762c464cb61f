export { AskAboutVerseButton } from './AskAboutVerseButton';
export { ConversationListScreen } from './ConversationListScreen';
export {
  conversationCollection,
  messageCollection,
  type Conversation,
  type Message,
} from './records';
