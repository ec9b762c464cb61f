export { JournalPromptCard } from './JournalPromptCard';
