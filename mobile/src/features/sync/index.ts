export { syncAccount } from './accountSync';
export { CONFLICT_RULES } from './conflictRules';
export { useAccountSync, useRequestSync, useSyncStatus, type SyncStatus } from './hooks';
export { SyncProvider } from './SyncProvider';
