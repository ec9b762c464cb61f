export { JournalEntryScreen } from './editor/JournalEntryScreen';
export { draftCollection, journalCollection, type JournalDraft, type JournalEntry } from './entry';
export { JournalPromptCard } from './JournalPromptCard';
export { JournalList } from './list/JournalList';
