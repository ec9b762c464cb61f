export { JournalPromptCard } from './JournalPromptCard';
export { journalCollection, type JournalEntry } from './entry';
