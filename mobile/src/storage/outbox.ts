import { z } from 'zod';

import { envelopeSchema, type Envelope } from './envelope';

export const outboxEntrySchema = z.object({
  /** With `editCount`, it lets the server recognize a change that it has already applied. */
  changeId: z.string(),
  editCount: z.int().positive(),
  /** The server's version that the edits started from, or null if this phone knew none. */
  base: envelopeSchema.nullable(),
  isDeletion: z.boolean(),
});

/** Marks a record whose latest state the server has not confirmed. */
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

export interface RecordState {
  envelope: Envelope | null;
  outboxEntry: OutboxEntry | null;
}

/** It only has to differ from the same user's other changes. */
export function createChangeId(): string {
  return Math.random().toString(36).slice(2);
}

/** Returns the state after a local write. A null `envelope` deletes the record. */
export function applyLocalEdit(state: RecordState, envelope: Envelope | null): RecordState {
  const entry = state.outboxEntry ?? {
    changeId: createChangeId(),
    editCount: 0,
    base: state.envelope,
  };
  return {
    envelope: envelope && { schemaVersion: envelope.schemaVersion, data: envelope.data },
    outboxEntry: { ...entry, editCount: entry.editCount + 1, isDeletion: envelope === null },
  };
}
