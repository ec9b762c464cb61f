export { defineCollection } from './collection';
export {
  defineConflictRule,
  mergeFields,
  resolveConflict,
  type Conflict,
  type ConflictRules,
  type Resolution,
} from './conflicts';
export { isSameJson, type Envelope } from './envelope';
export {
  RecordStoreProvider,
  useRecord,
  useRecordIds,
  useRecords,
  useRecordsByPrefix,
  useRecordStore,
  useStoreQuery,
} from './hooks';
export { applyLocalEdit } from './outbox';
export type { AddressedState, Partition } from './Partition';
export {
  copyRecords,
  createPendingState,
  erasePartitions,
  removeSentRecords,
} from './partitionTransfer';
export { RecordStore } from './RecordStore';
export { SYNC_STATE_ID, syncStateCollection } from './syncState';
