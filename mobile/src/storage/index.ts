export { defineCollection, type Collection } from './collection';
export { RecordStoreProvider, useRecord, useRecordIds, useRecords, useRecordStore } from './hooks';
export { RecordStore } from './RecordStore';
