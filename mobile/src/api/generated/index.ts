/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import { useMutation, useQuery } from '@tanstack/react-query';
import type {
  DataTag,
  DefinedInitialDataOptions,
  DefinedUseQueryResult,
  MutationFunction,
  QueryClient,
  QueryFunction,
  QueryKey,
  UndefinedInitialDataOptions,
  UseMutationOptions,
  UseMutationResult,
  UseQueryOptions,
  UseQueryResult,
} from '@tanstack/react-query';

import { sendRequest } from '../client';
import type { ErrorType } from '../client';
export interface AppleNotificationRequest {
  /**
   * @minLength 1
   * @maxLength 65536
   */
  signedPayload: string;
}

export interface AppleSignInRequest {
  /**
   * @minLength 1
   * @maxLength 8192
   */
  identityToken: string;
  /**
   * @minLength 1
   * @maxLength 1024
   */
  authorizationCode: string;
  /**
   * The random value whose SHA-256 hex digest was given to Apple.
   * @minLength 1
   * @maxLength 256
   */
  nonce: string;
}

export interface AuthSession {
  accessToken: string;
  userId: string;
}

/**
 * Set when `accepted`.
 */
export type ChangeResultRevision = number | null;

/**
 * Set when `superseded` or `conflict`.
 */
export type ChangeResultCurrent = SyncedRecord | null;

/**
 * Set when `rejected`.
 */
export type ChangeResultMessage = string | null;

export interface ChangeResult {
  status: ChangeStatus;
  /** Set when `accepted`. */
  revision: ChangeResultRevision;
  /** Set when `superseded` or `conflict`. */
  current: ChangeResultCurrent;
  /** Set when `rejected`. */
  message: ChangeResultMessage;
}

/**
 * `superseded`: applied by an earlier request, and changed by another device since.
 */
export type ChangeStatus = (typeof ChangeStatus)[keyof typeof ChangeStatus];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ChangeStatus = {
  accepted: 'accepted',
  superseded: 'superseded',
  conflict: 'conflict',
  rejected: 'rejected',
} as const;

export type ChatCategory = (typeof ChatCategory)[keyof typeof ChatCategory];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ChatCategory = {
  guidance: 'guidance',
  ruling: 'ruling',
  crisis: 'crisis',
} as const;

export type ChatRequestIntention = Intention | null;

export interface ChatRequest {
  /** @maxLength 1000 */
  message: string;
  language: Language;
  knowledgeLevel: KnowledgeLevel;
  /**
   * Oldest first.
   * @maxItems 20
   */
  history?: HistoryMessage[];
  intention?: ChatRequestIntention;
  /** @maxItems 5 */
  topics?: Topic[];
  /**
   * The verses that `message` is about.
   * @maxItems 7
   */
  verseKeys?: string[];
}

export interface CitedEvent {
  type: 'cited';
  verseKeys: string[];
}

/**
 * Set when `meaning` is a scholar's text. All other parts are AI-written.
 */
export type CommentaryMeaningSource = CommentarySource | null;

/**
 * What `meaning` explains.
 */
export type CommentaryScope = (typeof CommentaryScope)[keyof typeof CommentaryScope];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const CommentaryScope = {
  verse: 'verse',
  passage: 'passage',
} as const;

/**
 * Set when `scope` is `passage`.
 */
export type CommentaryEnglishNote = string | null;

export interface Commentary {
  meaning: string;
  context: string;
  practicalAdvice: string;
  /** Set when `meaning` is a scholar's text. All other parts are AI-written. */
  meaningSource: CommentaryMeaningSource;
  /** What `meaning` explains. */
  scope: CommentaryScope;
  /** Set when `scope` is `passage`. */
  englishNote: CommentaryEnglishNote;
  /** From the intermediate level. */
  relatedVerseKeys: string[];
  /** At the advanced level: other renderings, then classical tafsir. */
  quotations: Quotation[];
  sources: CommentarySource[];
  isCached: boolean;
}

export interface CommentaryRequest {
  /** @pattern ^[0-9]{1,3}:[0-9]{1,3}$ */
  verseKey: string;
  level: KnowledgeLevel;
  language: Language;
}

export type CommentarySourceKind = (typeof CommentarySourceKind)[keyof typeof CommentarySourceKind];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const CommentarySourceKind = {
  translation: 'translation',
  tafsir: 'tafsir',
} as const;

/**
 * A published edition.
 */
export interface CommentarySource {
  id: string;
  kind: CommentarySourceKind;
  language: Language;
  author: string;
}

export type DailyEntryJournalPrompt = string | null;

/**
 * One small thing to do today.
 */
export type DailyEntryPractice = string | null;

/**
 * A personal supplication, not from the Quran or Sunnah.
 */
export type DailyEntryDua = string | null;

/**
 * An id in `duas.json`.
 */
export type DailyEntryQuranicDuaId = string | null;

export type DailyEntryRelatedVerseKey = string | null;

export type DailyEntryCompletedAt = string | null;

export interface DailyEntry {
  date: string;
  language: Language;
  /** The server answers `ready` or `failed`. */
  status: DailyStatus;
  /** @pattern ^[0-9]{1,3}:[0-9]{1,3}$ */
  verseKey: string;
  topic: Topic;
  selectionReason: SelectionReason;
  /** Empty unless `status` is `ready`. */
  reflection: string;
  journalPrompt: DailyEntryJournalPrompt;
  /** One small thing to do today. */
  practice: DailyEntryPractice;
  /** A personal supplication, not from the Quran or Sunnah. */
  dua: DailyEntryDua;
  /** An id in `duas.json`. */
  quranicDuaId: DailyEntryQuranicDuaId;
  relatedVerseKey: DailyEntryRelatedVerseKey;
  /** A provisional plan for the 7 days after `date`, in order. */
  upcomingVerseKeys: string[];
  /** Kept by the phone; always false here. */
  completed: boolean;
  completedAt: DailyEntryCompletedAt;
}

export type DailyRequestPrimaryTopic = Topic | null;

export type DailyRequestIntention = Intention | null;

export type DailyRequestRelationshipLevel = RelationshipLevel | null;

export type DailyRequestLifeSituation = LifeSituation | null;

export type DailyRequestMood = Mood | null;

/**
 * When `mood` was answered; the account's creation when absent.
 */
export type DailyRequestMoodDate = string | null;

export type DailyRequestQuality = Quality | null;

export type DailyRequestJournalStyle = JournalStyle | null;

export type DailyRequestVerseLength = VerseLength | null;

/**
 * Sent only with consent. Never stored or logged.
 */
export type DailyRequestWorries = string | null;

/**
 * The planned verse that the phone already showed for `date`.
 */
export type DailyRequestVerseKey = string | null;

export interface DailyRequest {
  /** The local date, within a year of the server's. */
  date: string;
  language: Language;
  knowledgeLevel: KnowledgeLevel;
  /**
   * Empty means every topic.
   * @maxItems 5
   */
  topics: Topic[];
  primaryTopic?: DailyRequestPrimaryTopic;
  intention?: DailyRequestIntention;
  relationshipLevel?: DailyRequestRelationshipLevel;
  lifeSituation?: DailyRequestLifeSituation;
  mood?: DailyRequestMood;
  /** When `mood` was answered; the account's creation when absent. */
  moodDate?: DailyRequestMoodDate;
  quality?: DailyRequestQuality;
  journalStyle?: DailyRequestJournalStyle;
  verseLength?: DailyRequestVerseLength;
  /** Sent only with consent. Never stored or logged. */
  worries?: DailyRequestWorries;
  /** @maxItems 1000 */
  engagementSignals?: EngagementSignal[];
  /**
   * Daily verses that the phone showed within 60 days of `date`, newest first.
   * @maxItems 200
   */
  recentVerseKeys?: string[];
  /** The planned verse that the phone already showed for `date`. */
  verseKey?: DailyRequestVerseKey;
}

export type DailyStatus = (typeof DailyStatus)[keyof typeof DailyStatus];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DailyStatus = {
  pending: 'pending',
  ready: 'ready',
  failed: 'failed',
} as const;

export interface DoneEvent {
  type: 'done';
  category: ChatCategory;
}

/**
 * The topic shown with the verse; the verse's own when absent.
 */
export type EngagementSignalTopic = Topic | null;

export interface EngagementSignal {
  /** @pattern ^[0-9]{1,3}:[0-9]{1,3}$ */
  verseKey: string;
  signalType: SignalType;
  date: string;
  /** The topic shown with the verse; the verse's own when absent. */
  topic?: EngagementSignalTopic;
}

export type EntitlementProductId = string | null;

export type EntitlementStore = Store | null;

/**
 * When access renews, ends or ended.
 */
export type EntitlementExpiresAt = string | null;

export interface Entitlement {
  isSubscriber: boolean;
  productId: EntitlementProductId;
  store: EntitlementStore;
  /** When access renews, ends or ended. */
  expiresAt: EntitlementExpiresAt;
  willRenew: boolean;
  state: SubscriptionState;
}

/**
 * The app translates these codes; `message` is for developers.
 */
export type ErrorCode = (typeof ErrorCode)[keyof typeof ErrorCode];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ErrorCode = {
  account_deleted: 'account_deleted',
  apple_unavailable: 'apple_unavailable',
  audio_unavailable: 'audio_unavailable',
  body_too_large: 'body_too_large',
  generation_failed: 'generation_failed',
  internal_error: 'internal_error',
  invalid_apple_credential: 'invalid_apple_credential',
  invalid_receipt: 'invalid_receipt',
  invalid_request: 'invalid_request',
  method_not_allowed: 'method_not_allowed',
  not_found: 'not_found',
  quota_exceeded: 'quota_exceeded',
  rate_limited: 'rate_limited',
  service_unavailable: 'service_unavailable',
  sign_in_required: 'sign_in_required',
  store_not_configured: 'store_not_configured',
  store_unavailable: 'store_unavailable',
  unauthorized: 'unauthorized',
} as const;

export interface ErrorEvent {
  type: 'error';
  code: ErrorCode;
}

export interface ErrorResponse {
  code: ErrorCode;
  message: string;
}

export interface GoogleNotificationRequest {
  message: PubSubMessage;
}

export const HealthValue = {
  status: 'ok',
} as const;
export type Health = typeof HealthValue;

export type HistoryMessageRole = (typeof HistoryMessageRole)[keyof typeof HistoryMessageRole];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const HistoryMessageRole = {
  user: 'user',
  assistant: 'assistant',
} as const;

export interface HistoryMessage {
  role: HistoryMessageRole;
  /** @maxLength 10000 */
  text: string;
  /**
   * For a question, the `verseKeys` sent with it.
   * @maxItems 50
   */
  citedVerseKeys?: string[];
}

export type Intention = (typeof Intention)[keyof typeof Intention];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Intention = {
  closeness: 'closeness',
  peace: 'peace',
  understanding: 'understanding',
  habit: 'habit',
  guidance: 'guidance',
  healing: 'healing',
} as const;

export type JournalStyle = (typeof JournalStyle)[keyof typeof JournalStyle];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const JournalStyle = {
  reflective: 'reflective',
  grateful: 'grateful',
  practical: 'practical',
} as const;

export type KnowledgeLevel = (typeof KnowledgeLevel)[keyof typeof KnowledgeLevel];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const KnowledgeLevel = {
  beginner: 'beginner',
  intermediate: 'intermediate',
  advanced: 'advanced',
} as const;

export type Language = (typeof Language)[keyof typeof Language];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Language = {
  en: 'en',
  ar: 'ar',
  tr: 'tr',
  fr: 'fr',
  ur: 'ur',
  bn: 'bn',
  id: 'id',
  ms: 'ms',
  ha: 'ha',
} as const;

export type LifeSituation = (typeof LifeSituation)[keyof typeof LifeSituation];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const LifeSituation = {
  studying: 'studying',
  working: 'working',
  seekingWork: 'seekingWork',
  married: 'married',
  parenting: 'parenting',
  caregiving: 'caregiving',
  illness: 'illness',
  grieving: 'grieving',
  newMuslim: 'newMuslim',
  transition: 'transition',
  retired: 'retired',
} as const;

export type Mood = (typeof Mood)[keyof typeof Mood];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Mood = {
  grateful: 'grateful',
  calm: 'calm',
  hopeful: 'hopeful',
  anxious: 'anxious',
  sad: 'sad',
  tired: 'tired',
  lonely: 'lonely',
  distant: 'distant',
} as const;

export interface PubSubMessage {
  /**
   * @minLength 1
   * @maxLength 65536
   */
  data: string;
}

export type Quality = (typeof Quality)[keyof typeof Quality];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Quality = {
  patience: 'patience',
  gratitude: 'gratitude',
  humility: 'humility',
  honesty: 'honesty',
  kindness: 'kindness',
  discipline: 'discipline',
  contentment: 'contentment',
  courage: 'courage',
} as const;

export interface QuotaExceededResponse {
  code: ErrorCode;
  message: string;
  quota: true;
  dailyLimit: number;
  resetsAt: string;
  isSubscriber: boolean;
}

export interface Quotation {
  source: CommentarySource;
  text: string;
}

export interface RelatedVerses {
  verseKeys: string[];
}

export type RelationshipLevel = (typeof RelationshipLevel)[keyof typeof RelationshipLevel];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const RelationshipLevel = {
  new: 'new',
  returning: 'returning',
  occasional: 'occasional',
  regular: 'regular',
} as const;

export type ReportFormSource = ReportSource | null;

export interface ReportForm {
  reason: ReportReason;
  /**
   * The generated text that is reported.
   * @minLength 1
   * @maxLength 20000
   */
  text: string;
  source?: ReportFormSource;
  /** @maxLength 1000 */
  comment?: string;
  /** A PNG or JPEG image. */
  screenshot?: Blob;
}

export type ReportReason = (typeof ReportReason)[keyof typeof ReportReason];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ReportReason = {
  inaccurate: 'inaccurate',
  disrespectful: 'disrespectful',
  harmful: 'harmful',
  unhelpful: 'unhelpful',
  other: 'other',
} as const;

export type ReportSource = (typeof ReportSource)[keyof typeof ReportSource];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ReportSource = {
  daily: 'daily',
  commentary: 'commentary',
  chat: 'chat',
} as const;

export interface SearchRequest {
  /**
   * @minLength 1
   * @maxLength 300
   */
  query: string;
  /** The language of the snippets. The query may be in any of the nine. */
  language: Language;
  /**
   * @minimum 1
   * @maximum 50
   */
  limit?: number;
}

export interface SearchResponse {
  results: SearchResult[];
}

export interface SearchResult {
  /** @pattern ^[0-9]{1,3}:[0-9]{1,3}$ */
  verseKey: string;
  /** The translation, or the Uthmani text in Arabic. An ellipsis marks a cut. */
  snippet: string;
  /** The folded words of the verse that match the query, for highlighting. */
  matchedWords: string[];
}

export type SelectionReasonSignalType = SignalType | null;

export type SelectionReasonLifeSituation = LifeSituation | null;

export type SelectionReasonMood = Mood | null;

export type SelectionReasonIntention = Intention | null;

/**
 * Why the verse was chosen, as identifiers that the app translates.

`topic` is always set. Kind `engagement` sets `signalType`; kinds `lifeSituation`, `mood` and
`intention` set the field of that name. `familiar` is a well-known verse for a newcomer, and
`discovery` a topic that the user did not choose. `worries` never says which worry.
 */
export interface SelectionReason {
  kind: SelectionReasonKind;
  topic: Topic;
  signalType: SelectionReasonSignalType;
  lifeSituation: SelectionReasonLifeSituation;
  mood: SelectionReasonMood;
  intention: SelectionReasonIntention;
}

export type SelectionReasonKind = (typeof SelectionReasonKind)[keyof typeof SelectionReasonKind];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SelectionReasonKind = {
  topic: 'topic',
  primaryTopic: 'primaryTopic',
  engagement: 'engagement',
  worries: 'worries',
  lifeSituation: 'lifeSituation',
  mood: 'mood',
  intention: 'intention',
  familiar: 'familiar',
  discovery: 'discovery',
} as const;

export type SignalType = (typeof SignalType)[keyof typeof SignalType];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SignalType = {
  bookmark: 'bookmark',
  journal: 'journal',
  listen: 'listen',
  share: 'share',
  commentary: 'commentary',
  more: 'more',
  less: 'less',
} as const;

export type Store = (typeof Store)[keyof typeof Store];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Store = {
  apple: 'apple',
  google: 'google',
} as const;

export type SubscriptionState = (typeof SubscriptionState)[keyof typeof SubscriptionState];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SubscriptionState = {
  none: 'none',
  active: 'active',
  gracePeriod: 'gracePeriod',
  onHold: 'onHold',
  paused: 'paused',
  pending: 'pending',
  expired: 'expired',
  revoked: 'revoked',
} as const;

export type SyncChangeDataAnyOf = { [key: string]: unknown };

/**
 * Null deletes the record.
 */
export type SyncChangeData = SyncChangeDataAnyOf | null;

export interface SyncChange {
  /** @maxLength 64 */
  collection: string;
  /** @maxLength 200 */
  id: string;
  /**
   * Random. It stays the same until the phone has nothing pending for the record.
   * @maxLength 64
   */
  changeId: string;
  /**
   * Edits made under `changeId` so far.
   * @minimum 1
   */
  editCount: number;
  /**
   * The revision that was edited, or 0 if none.
   * @minimum 0
   */
  baseRevision: number;
  /**
   * @minimum 1
   */
  schemaVersion: number;
  /** Null deletes the record. */
  data: SyncChangeData;
}

export interface SyncRequest {
  /**
   * The previous response's cursor, or 0.
   * @minimum 0
   */
  cursor: number;
  /** @maxItems 500 */
  changes: SyncChange[];
}

export interface SyncResponse {
  cursor: number;
  /** Records changed after the request's cursor. */
  changes: SyncedRecord[];
  hasMore: boolean;
  /** One per requested change, in order. */
  results: ChangeResult[];
}

export type SyncedRecordDataAnyOf = { [key: string]: unknown };

/**
 * Null for a deleted record.
 */
export type SyncedRecordData = SyncedRecordDataAnyOf | null;

export interface SyncedRecord {
  collection: string;
  id: string;
  revision: number;
  schemaVersion: number;
  /** Null for a deleted record. */
  data: SyncedRecordData;
}

export interface TokenEvent {
  type: 'token';
  text: string;
}

export type Topic = (typeof Topic)[keyof typeof Topic];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Topic = {
  patience: 'patience',
  gratitude: 'gratitude',
  mercy: 'mercy',
  forgiveness: 'forgiveness',
  hope: 'hope',
  trust: 'trust',
  peace: 'peace',
  prayer: 'prayer',
  family: 'family',
  character: 'character',
  generosity: 'generosity',
  justice: 'justice',
  knowledge: 'knowledge',
  provision: 'provision',
  creation: 'creation',
  purpose: 'purpose',
} as const;

export interface Usage {
  date: string;
  aiCalls: number;
  dailyLimit: number;
  isSubscriber: boolean;
  resetsAt: string;
}

/**
 * A closed list, so that an event cannot carry text, a topic or a verse key.
 */
export type UsageEventName = (typeof UsageEventName)[keyof typeof UsageEventName];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const UsageEventName = {
  appOpened: 'appOpened',
  todayOpened: 'todayOpened',
  quranOpened: 'quranOpened',
  searchOpened: 'searchOpened',
  chatOpened: 'chatOpened',
  libraryOpened: 'libraryOpened',
  settingsOpened: 'settingsOpened',
  paywallOpened: 'paywallOpened',
} as const;

/**
 * The region of the phone's locale.
 */
export type UsageEventsRequestCountry = string | null;

/**
 * Sent only with the user's consent to tracking.
 */
export type UsageEventsRequestAdvertisingId = string | null;

export interface UsageEventsRequest {
  /**
   * @minItems 1
   * @maxItems 100
   */
  events: UsageEventName[];
  /** The region of the phone's locale. */
  country?: UsageEventsRequestCountry;
  /** Sent only with the user's consent to tracking. */
  advertisingId?: UsageEventsRequestAdvertisingId;
}

export interface VerifyPurchaseRequest {
  store: Store;
  /**
   * Apple's signed transaction or Google's token.
   * @minLength 1
   * @maxLength 65536
   */
  receipt: string;
}

export type VerseLength = (typeof VerseLength)[keyof typeof VerseLength];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const VerseLength = {
  short: 'short',
  long: 'long',
  any: 'any',
} as const;

export type StreamChat429 = QuotaExceededResponse | ErrorResponse;

export type GetCommentary429 = QuotaExceededResponse | ErrorResponse;

export type GetRelatedVersesParams = {
  /**
   * @pattern ^[0-9]{1,3}:[0-9]{1,3}$
   */
  verseKey: string;
};

export type GetDailyEntry429 = QuotaExceededResponse | ErrorResponse;

type AwaitedInput<T> = PromiseLike<T> | T;

type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

/**
 * Erase the caller's data and revoke their Apple grant. A store subscription continues.
 * @summary Delete Account
 */
export const deleteAccount = (options?: SecondParameter<typeof sendRequest>) => {
  return sendRequest<void>({ url: `/account`, method: 'DELETE' }, options);
};

export const getDeleteAccountMutationOptions = <
  TError = ErrorType<ErrorResponse | ErrorResponse>,
  TContext = unknown,
>(options?: {
  mutation?: UseMutationOptions<Awaited<ReturnType<typeof deleteAccount>>, TError, void, TContext>;
  request?: SecondParameter<typeof sendRequest>;
}): UseMutationOptions<Awaited<ReturnType<typeof deleteAccount>>, TError, void, TContext> => {
  const mutationKey = ['deleteAccount'];
  const { mutation: mutationOptions, request: requestOptions } = options
    ? options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey
      ? options
      : { ...options, mutation: { ...options.mutation, mutationKey } }
    : { mutation: { mutationKey }, request: undefined };

  const mutationFn: MutationFunction<Awaited<ReturnType<typeof deleteAccount>>, void> = () => {
    return deleteAccount(requestOptions);
  };

  return { mutationFn, ...mutationOptions };
};

export type DeleteAccountMutationResult = NonNullable<Awaited<ReturnType<typeof deleteAccount>>>;

export type DeleteAccountMutationError = ErrorType<ErrorResponse | ErrorResponse>;

/**
 * @summary Delete Account
 */
export const useDeleteAccount = <
  TError = ErrorType<ErrorResponse | ErrorResponse>,
  TContext = unknown,
>(
  options?: {
    mutation?: UseMutationOptions<
      Awaited<ReturnType<typeof deleteAccount>>,
      TError,
      void,
      TContext
    >;
    request?: SecondParameter<typeof sendRequest>;
  },
  queryClient?: QueryClient,
): UseMutationResult<Awaited<ReturnType<typeof deleteAccount>>, TError, void, TContext> => {
  const mutationOptions = getDeleteAccountMutationOptions(options);

  return useMutation(mutationOptions, queryClient);
};

/**
 * Count usage events. The app sends no account token with them.
 * @summary Record Usage Events
 */
export const recordUsageEvents = (
  usageEventsRequest: UsageEventsRequest,
  options?: SecondParameter<typeof sendRequest>,
  signal?: AbortSignal,
) => {
  return sendRequest<unknown>(
    {
      url: `/events`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: usageEventsRequest,
      signal,
    },
    options,
  );
};

export const getRecordUsageEventsMutationOptions = <
  TError = ErrorType<ErrorResponse | ErrorResponse>,
  TContext = unknown,
>(options?: {
  mutation?: UseMutationOptions<
    Awaited<ReturnType<typeof recordUsageEvents>>,
    TError,
    { data: UsageEventsRequest },
    TContext
  >;
  request?: SecondParameter<typeof sendRequest>;
}): UseMutationOptions<
  Awaited<ReturnType<typeof recordUsageEvents>>,
  TError,
  { data: UsageEventsRequest },
  TContext
> => {
  const mutationKey = ['recordUsageEvents'];
  const { mutation: mutationOptions, request: requestOptions } = options
    ? options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey
      ? options
      : { ...options, mutation: { ...options.mutation, mutationKey } }
    : { mutation: { mutationKey }, request: undefined };

  const mutationFn: MutationFunction<
    Awaited<ReturnType<typeof recordUsageEvents>>,
    { data: UsageEventsRequest }
  > = (props) => {
    const { data } = props ?? {};

    return recordUsageEvents(data, requestOptions);
  };

  return { mutationFn, ...mutationOptions };
};

export type RecordUsageEventsMutationResult = NonNullable<
  Awaited<ReturnType<typeof recordUsageEvents>>
>;
export type RecordUsageEventsMutationBody = UsageEventsRequest;
export type RecordUsageEventsMutationError = ErrorType<ErrorResponse | ErrorResponse>;

/**
 * @summary Record Usage Events
 */
export const useRecordUsageEvents = <
  TError = ErrorType<ErrorResponse | ErrorResponse>,
  TContext = unknown,
>(
  options?: {
    mutation?: UseMutationOptions<
      Awaited<ReturnType<typeof recordUsageEvents>>,
      TError,
      { data: UsageEventsRequest },
      TContext
    >;
    request?: SecondParameter<typeof sendRequest>;
  },
  queryClient?: QueryClient,
): UseMutationResult<
  Awaited<ReturnType<typeof recordUsageEvents>>,
  TError,
  { data: UsageEventsRequest },
  TContext
> => {
  const mutationOptions = getRecordUsageEventsMutationOptions(options);

  return useMutation(mutationOptions, queryClient);
};

/**
 * Sign in with Apple. A guest's bearer token upgrades that guest, or merges it.
 * @summary Create Apple Session
 */
export const createAppleSession = (
  appleSignInRequest: AppleSignInRequest,
  options?: SecondParameter<typeof sendRequest>,
  signal?: AbortSignal,
) => {
  return sendRequest<AuthSession>(
    {
      url: `/auth/apple`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: appleSignInRequest,
      signal,
    },
    options,
  );
};

export const getCreateAppleSessionMutationOptions = <
  TError = ErrorType<ErrorResponse | ErrorResponse>,
  TContext = unknown,
>(options?: {
  mutation?: UseMutationOptions<
    Awaited<ReturnType<typeof createAppleSession>>,
    TError,
    { data: AppleSignInRequest },
    TContext
  >;
  request?: SecondParameter<typeof sendRequest>;
}): UseMutationOptions<
  Awaited<ReturnType<typeof createAppleSession>>,
  TError,
  { data: AppleSignInRequest },
  TContext
> => {
  const mutationKey = ['createAppleSession'];
  const { mutation: mutationOptions, request: requestOptions } = options
    ? options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey
      ? options
      : { ...options, mutation: { ...options.mutation, mutationKey } }
    : { mutation: { mutationKey }, request: undefined };

  const mutationFn: MutationFunction<
    Awaited<ReturnType<typeof createAppleSession>>,
    { data: AppleSignInRequest }
  > = (props) => {
    const { data } = props ?? {};

    return createAppleSession(data, requestOptions);
  };

  return { mutationFn, ...mutationOptions };
};

export type CreateAppleSessionMutationResult = NonNullable<
  Awaited<ReturnType<typeof createAppleSession>>
>;
export type CreateAppleSessionMutationBody = AppleSignInRequest;
export type CreateAppleSessionMutationError = ErrorType<ErrorResponse | ErrorResponse>;

/**
 * @summary Create Apple Session
 */
export const useCreateAppleSession = <
  TError = ErrorType<ErrorResponse | ErrorResponse>,
  TContext = unknown,
>(
  options?: {
    mutation?: UseMutationOptions<
      Awaited<ReturnType<typeof createAppleSession>>,
      TError,
      { data: AppleSignInRequest },
      TContext
    >;
    request?: SecondParameter<typeof sendRequest>;
  },
  queryClient?: QueryClient,
): UseMutationResult<
  Awaited<ReturnType<typeof createAppleSession>>,
  TError,
  { data: AppleSignInRequest },
  TContext
> => {
  const mutationOptions = getCreateAppleSessionMutationOptions(options);

  return useMutation(mutationOptions, queryClient);
};

/**
 * Return one verse recited by Mishary Rashid Alafasy. Supports `Range`.
 * @summary Get Verse Audio
 */
export const getVerseAudio = (
  surah: number,
  ayah: number,
  options?: SecondParameter<typeof sendRequest>,
  signal?: AbortSignal,
) => {
  return sendRequest<Blob | Blob>(
    { url: `/audio/${surah}/${ayah}.mp3`, method: 'GET', signal },
    options,
  );
};

export const getGetVerseAudioQueryKey = (surah?: number, ayah?: number) => {
  return [`/audio/${surah}/${ayah}.mp3`] as const;
};

export const getGetVerseAudioQueryOptions = <
  TData = Awaited<ReturnType<typeof getVerseAudio>>,
  TError = ErrorType<void | ErrorResponse | ErrorResponse>,
>(
  surah: number,
  ayah: number,
  options?: {
    query?: Partial<UseQueryOptions<Awaited<ReturnType<typeof getVerseAudio>>, TError, TData>>;
    request?: SecondParameter<typeof sendRequest>;
  },
) => {
  const { query: queryOptions, request: requestOptions } = options ?? {};

  const queryKey = queryOptions?.queryKey ?? getGetVerseAudioQueryKey(surah, ayah);

  const queryFn: QueryFunction<Awaited<ReturnType<typeof getVerseAudio>>> = ({ signal }) =>
    getVerseAudio(surah, ayah, requestOptions, signal);

  return { queryKey, queryFn, enabled: !!(surah && ayah), ...queryOptions } as UseQueryOptions<
    Awaited<ReturnType<typeof getVerseAudio>>,
    TError,
    TData
  > & { queryKey: DataTag<QueryKey, TData, TError> };
};

export type GetVerseAudioQueryResult = NonNullable<Awaited<ReturnType<typeof getVerseAudio>>>;
export type GetVerseAudioQueryError = ErrorType<void | ErrorResponse | ErrorResponse>;

export function useGetVerseAudio<
  TData = Awaited<ReturnType<typeof getVerseAudio>>,
  TError = ErrorType<void | ErrorResponse | ErrorResponse>,
>(
  surah: number,
  ayah: number,
  options: {
    query: Partial<UseQueryOptions<Awaited<ReturnType<typeof getVerseAudio>>, TError, TData>> &
      Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getVerseAudio>>,
          TError,
          Awaited<ReturnType<typeof getVerseAudio>>
        >,
        'initialData'
      >;
    request?: SecondParameter<typeof sendRequest>;
  },
  queryClient?: QueryClient,
): DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };
export function useGetVerseAudio<
  TData = Awaited<ReturnType<typeof getVerseAudio>>,
  TError = ErrorType<void | ErrorResponse | ErrorResponse>,
>(
  surah: number,
  ayah: number,
  options?: {
    query?: Partial<UseQueryOptions<Awaited<ReturnType<typeof getVerseAudio>>, TError, TData>> &
      Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getVerseAudio>>,
          TError,
          Awaited<ReturnType<typeof getVerseAudio>>
        >,
        'initialData'
      >;
    request?: SecondParameter<typeof sendRequest>;
  },
  queryClient?: QueryClient,
): UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };
export function useGetVerseAudio<
  TData = Awaited<ReturnType<typeof getVerseAudio>>,
  TError = ErrorType<void | ErrorResponse | ErrorResponse>,
>(
  surah: number,
  ayah: number,
  options?: {
    query?: Partial<UseQueryOptions<Awaited<ReturnType<typeof getVerseAudio>>, TError, TData>>;
    request?: SecondParameter<typeof sendRequest>;
  },
  queryClient?: QueryClient,
): UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };
/**
 * @summary Get Verse Audio
 */

export function useGetVerseAudio<
  TData = Awaited<ReturnType<typeof getVerseAudio>>,
  TError = ErrorType<void | ErrorResponse | ErrorResponse>,
>(
  surah: number,
  ayah: number,
  options?: {
    query?: Partial<UseQueryOptions<Awaited<ReturnType<typeof getVerseAudio>>, TError, TData>>;
    request?: SecondParameter<typeof sendRequest>;
  },
  queryClient?: QueryClient,
): UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {
  const queryOptions = getGetVerseAudioQueryOptions(surah, ayah, options);

  const query = useQuery(queryOptions, queryClient) as UseQueryResult<TData, TError> & {
    queryKey: DataTag<QueryKey, TData, TError>;
  };

  query.queryKey = queryOptions.queryKey;

  return query;
}

/**
 * @summary Create Guest Session
 */
export const createGuestSession = (
  options?: SecondParameter<typeof sendRequest>,
  signal?: AbortSignal,
) => {
  return sendRequest<AuthSession>({ url: `/auth/guest`, method: 'POST', signal }, options);
};

export const getCreateGuestSessionMutationOptions = <
  TError = ErrorType<ErrorResponse | ErrorResponse>,
  TContext = unknown,
>(options?: {
  mutation?: UseMutationOptions<
    Awaited<ReturnType<typeof createGuestSession>>,
    TError,
    void,
    TContext
  >;
  request?: SecondParameter<typeof sendRequest>;
}): UseMutationOptions<Awaited<ReturnType<typeof createGuestSession>>, TError, void, TContext> => {
  const mutationKey = ['createGuestSession'];
  const { mutation: mutationOptions, request: requestOptions } = options
    ? options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey
      ? options
      : { ...options, mutation: { ...options.mutation, mutationKey } }
    : { mutation: { mutationKey }, request: undefined };

  const mutationFn: MutationFunction<Awaited<ReturnType<typeof createGuestSession>>, void> = () => {
    return createGuestSession(requestOptions);
  };

  return { mutationFn, ...mutationOptions };
};

export type CreateGuestSessionMutationResult = NonNullable<
  Awaited<ReturnType<typeof createGuestSession>>
>;

export type CreateGuestSessionMutationError = ErrorType<ErrorResponse | ErrorResponse>;

/**
 * @summary Create Guest Session
 */
export const useCreateGuestSession = <
  TError = ErrorType<ErrorResponse | ErrorResponse>,
  TContext = unknown,
>(
  options?: {
    mutation?: UseMutationOptions<
      Awaited<ReturnType<typeof createGuestSession>>,
      TError,
      void,
      TContext
    >;
    request?: SecondParameter<typeof sendRequest>;
  },
  queryClient?: QueryClient,
): UseMutationResult<Awaited<ReturnType<typeof createGuestSession>>, TError, void, TContext> => {
  const mutationOptions = getCreateGuestSessionMutationOptions(options);

  return useMutation(mutationOptions, queryClient);
};

/**
 * Exchange an unexpired token for one with a full lifetime.
 * @summary Refresh Session
 */
export const refreshSession = (
  options?: SecondParameter<typeof sendRequest>,
  signal?: AbortSignal,
) => {
  return sendRequest<AuthSession>({ url: `/auth/refresh`, method: 'POST', signal }, options);
};

export const getRefreshSessionMutationOptions = <
  TError = ErrorType<ErrorResponse | ErrorResponse>,
  TContext = unknown,
>(options?: {
  mutation?: UseMutationOptions<Awaited<ReturnType<typeof refreshSession>>, TError, void, TContext>;
  request?: SecondParameter<typeof sendRequest>;
}): UseMutationOptions<Awaited<ReturnType<typeof refreshSession>>, TError, void, TContext> => {
  const mutationKey = ['refreshSession'];
  const { mutation: mutationOptions, request: requestOptions } = options
    ? options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey
      ? options
      : { ...options, mutation: { ...options.mutation, mutationKey } }
    : { mutation: { mutationKey }, request: undefined };

  const mutationFn: MutationFunction<Awaited<ReturnType<typeof refreshSession>>, void> = () => {
    return refreshSession(requestOptions);
  };

  return { mutationFn, ...mutationOptions };
};

export type RefreshSessionMutationResult = NonNullable<Awaited<ReturnType<typeof refreshSession>>>;

export type RefreshSessionMutationError = ErrorType<ErrorResponse | ErrorResponse>;

/**
 * @summary Refresh Session
 */
export const useRefreshSession = <
  TError = ErrorType<ErrorResponse | ErrorResponse>,
  TContext = unknown,
>(
  options?: {
    mutation?: UseMutationOptions<
      Awaited<ReturnType<typeof refreshSession>>,
      TError,
      void,
      TContext
    >;
    request?: SecondParameter<typeof sendRequest>;
  },
  queryClient?: QueryClient,
): UseMutationResult<Awaited<ReturnType<typeof refreshSession>>, TError, void, TContext> => {
  const mutationOptions = getRefreshSessionMutationOptions(options);

  return useMutation(mutationOptions, queryClient);
};

/**
 * Record a purchase or restore. A genuine receipt that grants no access also gets 200.
 * @summary Verify Purchase
 */
export const verifyPurchase = (
  verifyPurchaseRequest: VerifyPurchaseRequest,
  options?: SecondParameter<typeof sendRequest>,
  signal?: AbortSignal,
) => {
  return sendRequest<Entitlement>(
    {
      url: `/purchase/verify`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: verifyPurchaseRequest,
      signal,
    },
    options,
  );
};

export const getVerifyPurchaseMutationOptions = <
  TError = ErrorType<ErrorResponse | ErrorResponse>,
  TContext = unknown,
>(options?: {
  mutation?: UseMutationOptions<
    Awaited<ReturnType<typeof verifyPurchase>>,
    TError,
    { data: VerifyPurchaseRequest },
    TContext
  >;
  request?: SecondParameter<typeof sendRequest>;
}): UseMutationOptions<
  Awaited<ReturnType<typeof verifyPurchase>>,
  TError,
  { data: VerifyPurchaseRequest },
  TContext
> => {
  const mutationKey = ['verifyPurchase'];
  const { mutation: mutationOptions, request: requestOptions } = options
    ? options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey
      ? options
      : { ...options, mutation: { ...options.mutation, mutationKey } }
    : { mutation: { mutationKey }, request: undefined };

  const mutationFn: MutationFunction<
    Awaited<ReturnType<typeof verifyPurchase>>,
    { data: VerifyPurchaseRequest }
  > = (props) => {
    const { data } = props ?? {};

    return verifyPurchase(data, requestOptions);
  };

  return { mutationFn, ...mutationOptions };
};

export type VerifyPurchaseMutationResult = NonNullable<Awaited<ReturnType<typeof verifyPurchase>>>;
export type VerifyPurchaseMutationBody = VerifyPurchaseRequest;
export type VerifyPurchaseMutationError = ErrorType<ErrorResponse | ErrorResponse>;

/**
 * @summary Verify Purchase
 */
export const useVerifyPurchase = <
  TError = ErrorType<ErrorResponse | ErrorResponse>,
  TContext = unknown,
>(
  options?: {
    mutation?: UseMutationOptions<
      Awaited<ReturnType<typeof verifyPurchase>>,
      TError,
      { data: VerifyPurchaseRequest },
      TContext
    >;
    request?: SecondParameter<typeof sendRequest>;
  },
  queryClient?: QueryClient,
): UseMutationResult<
  Awaited<ReturnType<typeof verifyPurchase>>,
  TError,
  { data: VerifyPurchaseRequest },
  TContext
> => {
  const mutationOptions = getVerifyPurchaseMutationOptions(options);

  return useMutation(mutationOptions, queryClient);
};

/**
 * @summary Get Entitlement
 */
export const getEntitlement = (
  options?: SecondParameter<typeof sendRequest>,
  signal?: AbortSignal,
) => {
  return sendRequest<Entitlement>({ url: `/purchase/entitlement`, method: 'GET', signal }, options);
};

export const getGetEntitlementQueryKey = () => {
  return [`/purchase/entitlement`] as const;
};

export const getGetEntitlementQueryOptions = <
  TData = Awaited<ReturnType<typeof getEntitlement>>,
  TError = ErrorType<ErrorResponse | ErrorResponse>,
>(options?: {
  query?: Partial<UseQueryOptions<Awaited<ReturnType<typeof getEntitlement>>, TError, TData>>;
  request?: SecondParameter<typeof sendRequest>;
}) => {
  const { query: queryOptions, request: requestOptions } = options ?? {};

  const queryKey = queryOptions?.queryKey ?? getGetEntitlementQueryKey();

  const queryFn: QueryFunction<Awaited<ReturnType<typeof getEntitlement>>> = ({ signal }) =>
    getEntitlement(requestOptions, signal);

  return { queryKey, queryFn, ...queryOptions } as UseQueryOptions<
    Awaited<ReturnType<typeof getEntitlement>>,
    TError,
    TData
  > & { queryKey: DataTag<QueryKey, TData, TError> };
};

export type GetEntitlementQueryResult = NonNullable<Awaited<ReturnType<typeof getEntitlement>>>;
export type GetEntitlementQueryError = ErrorType<ErrorResponse | ErrorResponse>;

export function useGetEntitlement<
  TData = Awaited<ReturnType<typeof getEntitlement>>,
  TError = ErrorType<ErrorResponse | ErrorResponse>,
>(
  options: {
    query: Partial<UseQueryOptions<Awaited<ReturnType<typeof getEntitlement>>, TError, TData>> &
      Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getEntitlement>>,
          TError,
          Awaited<ReturnType<typeof getEntitlement>>
        >,
        'initialData'
      >;
    request?: SecondParameter<typeof sendRequest>;
  },
  queryClient?: QueryClient,
): DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };
export function useGetEntitlement<
  TData = Awaited<ReturnType<typeof getEntitlement>>,
  TError = ErrorType<ErrorResponse | ErrorResponse>,
>(
  options?: {
    query?: Partial<UseQueryOptions<Awaited<ReturnType<typeof getEntitlement>>, TError, TData>> &
      Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getEntitlement>>,
          TError,
          Awaited<ReturnType<typeof getEntitlement>>
        >,
        'initialData'
      >;
    request?: SecondParameter<typeof sendRequest>;
  },
  queryClient?: QueryClient,
): UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };
export function useGetEntitlement<
  TData = Awaited<ReturnType<typeof getEntitlement>>,
  TError = ErrorType<ErrorResponse | ErrorResponse>,
>(
  options?: {
    query?: Partial<UseQueryOptions<Awaited<ReturnType<typeof getEntitlement>>, TError, TData>>;
    request?: SecondParameter<typeof sendRequest>;
  },
  queryClient?: QueryClient,
): UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };
/**
 * @summary Get Entitlement
 */

export function useGetEntitlement<
  TData = Awaited<ReturnType<typeof getEntitlement>>,
  TError = ErrorType<ErrorResponse | ErrorResponse>,
>(
  options?: {
    query?: Partial<UseQueryOptions<Awaited<ReturnType<typeof getEntitlement>>, TError, TData>>;
    request?: SecondParameter<typeof sendRequest>;
  },
  queryClient?: QueryClient,
): UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {
  const queryOptions = getGetEntitlementQueryOptions(options);

  const query = useQuery(queryOptions, queryClient) as UseQueryResult<TData, TError> & {
    queryKey: DataTag<QueryKey, TData, TError>;
  };

  query.queryKey = queryOptions.queryKey;

  return query;
}

/**
 * App Store Server Notifications V2, authenticated by their signature.
 * @summary Receive Apple Notification
 */
export const receiveAppleNotification = (
  appleNotificationRequest: AppleNotificationRequest,
  options?: SecondParameter<typeof sendRequest>,
  signal?: AbortSignal,
) => {
  return sendRequest<unknown>(
    {
      url: `/purchase/notifications/apple`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: appleNotificationRequest,
      signal,
    },
    options,
  );
};

export const getReceiveAppleNotificationMutationOptions = <
  TError = ErrorType<ErrorResponse | ErrorResponse>,
  TContext = unknown,
>(options?: {
  mutation?: UseMutationOptions<
    Awaited<ReturnType<typeof receiveAppleNotification>>,
    TError,
    { data: AppleNotificationRequest },
    TContext
  >;
  request?: SecondParameter<typeof sendRequest>;
}): UseMutationOptions<
  Awaited<ReturnType<typeof receiveAppleNotification>>,
  TError,
  { data: AppleNotificationRequest },
  TContext
> => {
  const mutationKey = ['receiveAppleNotification'];
  const { mutation: mutationOptions, request: requestOptions } = options
    ? options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey
      ? options
      : { ...options, mutation: { ...options.mutation, mutationKey } }
    : { mutation: { mutationKey }, request: undefined };

  const mutationFn: MutationFunction<
    Awaited<ReturnType<typeof receiveAppleNotification>>,
    { data: AppleNotificationRequest }
  > = (props) => {
    const { data } = props ?? {};

    return receiveAppleNotification(data, requestOptions);
  };

  return { mutationFn, ...mutationOptions };
};

export type ReceiveAppleNotificationMutationResult = NonNullable<
  Awaited<ReturnType<typeof receiveAppleNotification>>
>;
export type ReceiveAppleNotificationMutationBody = AppleNotificationRequest;
export type ReceiveAppleNotificationMutationError = ErrorType<ErrorResponse | ErrorResponse>;

/**
 * @summary Receive Apple Notification
 */
export const useReceiveAppleNotification = <
  TError = ErrorType<ErrorResponse | ErrorResponse>,
  TContext = unknown,
>(
  options?: {
    mutation?: UseMutationOptions<
      Awaited<ReturnType<typeof receiveAppleNotification>>,
      TError,
      { data: AppleNotificationRequest },
      TContext
    >;
    request?: SecondParameter<typeof sendRequest>;
  },
  queryClient?: QueryClient,
): UseMutationResult<
  Awaited<ReturnType<typeof receiveAppleNotification>>,
  TError,
  { data: AppleNotificationRequest },
  TContext
> => {
  const mutationOptions = getReceiveAppleNotificationMutationOptions(options);

  return useMutation(mutationOptions, queryClient);
};

/**
 * Real-time developer notifications, authenticated by Pub/Sub's bearer token.
 * @summary Receive Google Notification
 */
export const receiveGoogleNotification = (
  googleNotificationRequest: GoogleNotificationRequest,
  options?: SecondParameter<typeof sendRequest>,
  signal?: AbortSignal,
) => {
  return sendRequest<unknown>(
    {
      url: `/purchase/notifications/google`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: googleNotificationRequest,
      signal,
    },
    options,
  );
};

export const getReceiveGoogleNotificationMutationOptions = <
  TError = ErrorType<ErrorResponse | ErrorResponse>,
  TContext = unknown,
>(options?: {
  mutation?: UseMutationOptions<
    Awaited<ReturnType<typeof receiveGoogleNotification>>,
    TError,
    { data: GoogleNotificationRequest },
    TContext
  >;
  request?: SecondParameter<typeof sendRequest>;
}): UseMutationOptions<
  Awaited<ReturnType<typeof receiveGoogleNotification>>,
  TError,
  { data: GoogleNotificationRequest },
  TContext
> => {
  const mutationKey = ['receiveGoogleNotification'];
  const { mutation: mutationOptions, request: requestOptions } = options
    ? options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey
      ? options
      : { ...options, mutation: { ...options.mutation, mutationKey } }
    : { mutation: { mutationKey }, request: undefined };

  const mutationFn: MutationFunction<
    Awaited<ReturnType<typeof receiveGoogleNotification>>,
    { data: GoogleNotificationRequest }
  > = (props) => {
    const { data } = props ?? {};

    return receiveGoogleNotification(data, requestOptions);
  };

  return { mutationFn, ...mutationOptions };
};

export type ReceiveGoogleNotificationMutationResult = NonNullable<
  Awaited<ReturnType<typeof receiveGoogleNotification>>
>;
export type ReceiveGoogleNotificationMutationBody = GoogleNotificationRequest;
export type ReceiveGoogleNotificationMutationError = ErrorType<ErrorResponse | ErrorResponse>;

/**
 * @summary Receive Google Notification
 */
export const useReceiveGoogleNotification = <
  TError = ErrorType<ErrorResponse | ErrorResponse>,
  TContext = unknown,
>(
  options?: {
    mutation?: UseMutationOptions<
      Awaited<ReturnType<typeof receiveGoogleNotification>>,
      TError,
      { data: GoogleNotificationRequest },
      TContext
    >;
    request?: SecondParameter<typeof sendRequest>;
  },
  queryClient?: QueryClient,
): UseMutationResult<
  Awaited<ReturnType<typeof receiveGoogleNotification>>,
  TError,
  { data: GoogleNotificationRequest },
  TContext
> => {
  const mutationOptions = getReceiveGoogleNotificationMutationOptions(options);

  return useMutation(mutationOptions, queryClient);
};

/**
 * Stream `token` events, then `cited` and `done`, or `error`.
 * @summary Stream Chat
 */
export const streamChat = (
  chatRequest: ChatRequest,
  options?: SecondParameter<typeof sendRequest>,
  signal?: AbortSignal,
) => {
  return sendRequest<unknown>(
    {
      url: `/chat`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: chatRequest,
      signal,
    },
    options,
  );
};

export const getStreamChatMutationOptions = <
  TError = ErrorType<StreamChat429 | ErrorResponse | ErrorResponse>,
  TContext = unknown,
>(options?: {
  mutation?: UseMutationOptions<
    Awaited<ReturnType<typeof streamChat>>,
    TError,
    { data: ChatRequest },
    TContext
  >;
  request?: SecondParameter<typeof sendRequest>;
}): UseMutationOptions<
  Awaited<ReturnType<typeof streamChat>>,
  TError,
  { data: ChatRequest },
  TContext
> => {
  const mutationKey = ['streamChat'];
  const { mutation: mutationOptions, request: requestOptions } = options
    ? options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey
      ? options
      : { ...options, mutation: { ...options.mutation, mutationKey } }
    : { mutation: { mutationKey }, request: undefined };

  const mutationFn: MutationFunction<
    Awaited<ReturnType<typeof streamChat>>,
    { data: ChatRequest }
  > = (props) => {
    const { data } = props ?? {};

    return streamChat(data, requestOptions);
  };

  return { mutationFn, ...mutationOptions };
};

export type StreamChatMutationResult = NonNullable<Awaited<ReturnType<typeof streamChat>>>;
export type StreamChatMutationBody = ChatRequest;
export type StreamChatMutationError = ErrorType<StreamChat429 | ErrorResponse | ErrorResponse>;

/**
 * @summary Stream Chat
 */
export const useStreamChat = <
  TError = ErrorType<StreamChat429 | ErrorResponse | ErrorResponse>,
  TContext = unknown,
>(
  options?: {
    mutation?: UseMutationOptions<
      Awaited<ReturnType<typeof streamChat>>,
      TError,
      { data: ChatRequest },
      TContext
    >;
    request?: SecondParameter<typeof sendRequest>;
  },
  queryClient?: QueryClient,
): UseMutationResult<
  Awaited<ReturnType<typeof streamChat>>,
  TError,
  { data: ChatRequest },
  TContext
> => {
  const mutationOptions = getStreamChatMutationOptions(options);

  return useMutation(mutationOptions, queryClient);
};

/**
 * Explain a verse. A cached commentary is free, also over quota.
 * @summary Get Commentary
 */
export const getCommentary = (
  commentaryRequest: CommentaryRequest,
  options?: SecondParameter<typeof sendRequest>,
  signal?: AbortSignal,
) => {
  return sendRequest<Commentary>(
    {
      url: `/commentary`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: commentaryRequest,
      signal,
    },
    options,
  );
};

export const getGetCommentaryMutationOptions = <
  TError = ErrorType<GetCommentary429 | ErrorResponse | ErrorResponse>,
  TContext = unknown,
>(options?: {
  mutation?: UseMutationOptions<
    Awaited<ReturnType<typeof getCommentary>>,
    TError,
    { data: CommentaryRequest },
    TContext
  >;
  request?: SecondParameter<typeof sendRequest>;
}): UseMutationOptions<
  Awaited<ReturnType<typeof getCommentary>>,
  TError,
  { data: CommentaryRequest },
  TContext
> => {
  const mutationKey = ['getCommentary'];
  const { mutation: mutationOptions, request: requestOptions } = options
    ? options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey
      ? options
      : { ...options, mutation: { ...options.mutation, mutationKey } }
    : { mutation: { mutationKey }, request: undefined };

  const mutationFn: MutationFunction<
    Awaited<ReturnType<typeof getCommentary>>,
    { data: CommentaryRequest }
  > = (props) => {
    const { data } = props ?? {};

    return getCommentary(data, requestOptions);
  };

  return { mutationFn, ...mutationOptions };
};

export type GetCommentaryMutationResult = NonNullable<Awaited<ReturnType<typeof getCommentary>>>;
export type GetCommentaryMutationBody = CommentaryRequest;
export type GetCommentaryMutationError = ErrorType<
  GetCommentary429 | ErrorResponse | ErrorResponse
>;

/**
 * @summary Get Commentary
 */
export const useGetCommentary = <
  TError = ErrorType<GetCommentary429 | ErrorResponse | ErrorResponse>,
  TContext = unknown,
>(
  options?: {
    mutation?: UseMutationOptions<
      Awaited<ReturnType<typeof getCommentary>>,
      TError,
      { data: CommentaryRequest },
      TContext
    >;
    request?: SecondParameter<typeof sendRequest>;
  },
  queryClient?: QueryClient,
): UseMutationResult<
  Awaited<ReturnType<typeof getCommentary>>,
  TError,
  { data: CommentaryRequest },
  TContext
> => {
  const mutationOptions = getGetCommentaryMutationOptions(options);

  return useMutation(mutationOptions, queryClient);
};

/**
 * Return verses close in meaning. This is not an AI call.
 * @summary Get Related Verses
 */
export const getRelatedVerses = (
  params: GetRelatedVersesParams,
  options?: SecondParameter<typeof sendRequest>,
  signal?: AbortSignal,
) => {
  return sendRequest<RelatedVerses>(
    { url: `/related-verses`, method: 'GET', params, signal },
    options,
  );
};

export const getGetRelatedVersesQueryKey = (params?: GetRelatedVersesParams) => {
  return [`/related-verses`, ...(params ? [params] : [])] as const;
};

export const getGetRelatedVersesQueryOptions = <
  TData = Awaited<ReturnType<typeof getRelatedVerses>>,
  TError = ErrorType<ErrorResponse | ErrorResponse>,
>(
  params: GetRelatedVersesParams,
  options?: {
    query?: Partial<UseQueryOptions<Awaited<ReturnType<typeof getRelatedVerses>>, TError, TData>>;
    request?: SecondParameter<typeof sendRequest>;
  },
) => {
  const { query: queryOptions, request: requestOptions } = options ?? {};

  const queryKey = queryOptions?.queryKey ?? getGetRelatedVersesQueryKey(params);

  const queryFn: QueryFunction<Awaited<ReturnType<typeof getRelatedVerses>>> = ({ signal }) =>
    getRelatedVerses(params, requestOptions, signal);

  return { queryKey, queryFn, ...queryOptions } as UseQueryOptions<
    Awaited<ReturnType<typeof getRelatedVerses>>,
    TError,
    TData
  > & { queryKey: DataTag<QueryKey, TData, TError> };
};

export type GetRelatedVersesQueryResult = NonNullable<Awaited<ReturnType<typeof getRelatedVerses>>>;
export type GetRelatedVersesQueryError = ErrorType<ErrorResponse | ErrorResponse>;

export function useGetRelatedVerses<
  TData = Awaited<ReturnType<typeof getRelatedVerses>>,
  TError = ErrorType<ErrorResponse | ErrorResponse>,
>(
  params: GetRelatedVersesParams,
  options: {
    query: Partial<UseQueryOptions<Awaited<ReturnType<typeof getRelatedVerses>>, TError, TData>> &
      Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getRelatedVerses>>,
          TError,
          Awaited<ReturnType<typeof getRelatedVerses>>
        >,
        'initialData'
      >;
    request?: SecondParameter<typeof sendRequest>;
  },
  queryClient?: QueryClient,
): DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };
export function useGetRelatedVerses<
  TData = Awaited<ReturnType<typeof getRelatedVerses>>,
  TError = ErrorType<ErrorResponse | ErrorResponse>,
>(
  params: GetRelatedVersesParams,
  options?: {
    query?: Partial<UseQueryOptions<Awaited<ReturnType<typeof getRelatedVerses>>, TError, TData>> &
      Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getRelatedVerses>>,
          TError,
          Awaited<ReturnType<typeof getRelatedVerses>>
        >,
        'initialData'
      >;
    request?: SecondParameter<typeof sendRequest>;
  },
  queryClient?: QueryClient,
): UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };
export function useGetRelatedVerses<
  TData = Awaited<ReturnType<typeof getRelatedVerses>>,
  TError = ErrorType<ErrorResponse | ErrorResponse>,
>(
  params: GetRelatedVersesParams,
  options?: {
    query?: Partial<UseQueryOptions<Awaited<ReturnType<typeof getRelatedVerses>>, TError, TData>>;
    request?: SecondParameter<typeof sendRequest>;
  },
  queryClient?: QueryClient,
): UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };
/**
 * @summary Get Related Verses
 */

export function useGetRelatedVerses<
  TData = Awaited<ReturnType<typeof getRelatedVerses>>,
  TError = ErrorType<ErrorResponse | ErrorResponse>,
>(
  params: GetRelatedVersesParams,
  options?: {
    query?: Partial<UseQueryOptions<Awaited<ReturnType<typeof getRelatedVerses>>, TError, TData>>;
    request?: SecondParameter<typeof sendRequest>;
  },
  queryClient?: QueryClient,
): UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {
  const queryOptions = getGetRelatedVersesQueryOptions(params, options);

  const query = useQuery(queryOptions, queryClient) as UseQueryResult<TData, TError> & {
    queryKey: DataTag<QueryKey, TData, TError>;
  };

  query.queryKey = queryOptions.queryKey;

  return query;
}

/**
 * Return the user's entry for a date and language, generating it on the first request.
 * @summary Get Daily Entry
 */
export const getDailyEntry = (
  dailyRequest: DailyRequest,
  options?: SecondParameter<typeof sendRequest>,
  signal?: AbortSignal,
) => {
  return sendRequest<DailyEntry>(
    {
      url: `/daily`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: dailyRequest,
      signal,
    },
    options,
  );
};

export const getGetDailyEntryMutationOptions = <
  TError = ErrorType<GetDailyEntry429 | ErrorResponse | ErrorResponse>,
  TContext = unknown,
>(options?: {
  mutation?: UseMutationOptions<
    Awaited<ReturnType<typeof getDailyEntry>>,
    TError,
    { data: DailyRequest },
    TContext
  >;
  request?: SecondParameter<typeof sendRequest>;
}): UseMutationOptions<
  Awaited<ReturnType<typeof getDailyEntry>>,
  TError,
  { data: DailyRequest },
  TContext
> => {
  const mutationKey = ['getDailyEntry'];
  const { mutation: mutationOptions, request: requestOptions } = options
    ? options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey
      ? options
      : { ...options, mutation: { ...options.mutation, mutationKey } }
    : { mutation: { mutationKey }, request: undefined };

  const mutationFn: MutationFunction<
    Awaited<ReturnType<typeof getDailyEntry>>,
    { data: DailyRequest }
  > = (props) => {
    const { data } = props ?? {};

    return getDailyEntry(data, requestOptions);
  };

  return { mutationFn, ...mutationOptions };
};

export type GetDailyEntryMutationResult = NonNullable<Awaited<ReturnType<typeof getDailyEntry>>>;
export type GetDailyEntryMutationBody = DailyRequest;
export type GetDailyEntryMutationError = ErrorType<
  GetDailyEntry429 | ErrorResponse | ErrorResponse
>;

/**
 * @summary Get Daily Entry
 */
export const useGetDailyEntry = <
  TError = ErrorType<GetDailyEntry429 | ErrorResponse | ErrorResponse>,
  TContext = unknown,
>(
  options?: {
    mutation?: UseMutationOptions<
      Awaited<ReturnType<typeof getDailyEntry>>,
      TError,
      { data: DailyRequest },
      TContext
    >;
    request?: SecondParameter<typeof sendRequest>;
  },
  queryClient?: QueryClient,
): UseMutationResult<
  Awaited<ReturnType<typeof getDailyEntry>>,
  TError,
  { data: DailyRequest },
  TContext
> => {
  const mutationOptions = getGetDailyEntryMutationOptions(options);

  return useMutation(mutationOptions, queryClient);
};

/**
 * Answer 200 when the database is reachable, and 503 otherwise.
 * @summary Get Health
 */
export const getHealth = (options?: SecondParameter<typeof sendRequest>, signal?: AbortSignal) => {
  return sendRequest<Health>({ url: `/health`, method: 'GET', signal }, options);
};

export const getGetHealthQueryKey = () => {
  return [`/health`] as const;
};

export const getGetHealthQueryOptions = <
  TData = Awaited<ReturnType<typeof getHealth>>,
  TError = ErrorType<ErrorResponse | ErrorResponse>,
>(options?: {
  query?: Partial<UseQueryOptions<Awaited<ReturnType<typeof getHealth>>, TError, TData>>;
  request?: SecondParameter<typeof sendRequest>;
}) => {
  const { query: queryOptions, request: requestOptions } = options ?? {};

  const queryKey = queryOptions?.queryKey ?? getGetHealthQueryKey();

  const queryFn: QueryFunction<Awaited<ReturnType<typeof getHealth>>> = ({ signal }) =>
    getHealth(requestOptions, signal);

  return { queryKey, queryFn, ...queryOptions } as UseQueryOptions<
    Awaited<ReturnType<typeof getHealth>>,
    TError,
    TData
  > & { queryKey: DataTag<QueryKey, TData, TError> };
};

export type GetHealthQueryResult = NonNullable<Awaited<ReturnType<typeof getHealth>>>;
export type GetHealthQueryError = ErrorType<ErrorResponse | ErrorResponse>;

export function useGetHealth<
  TData = Awaited<ReturnType<typeof getHealth>>,
  TError = ErrorType<ErrorResponse | ErrorResponse>,
>(
  options: {
    query: Partial<UseQueryOptions<Awaited<ReturnType<typeof getHealth>>, TError, TData>> &
      Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getHealth>>,
          TError,
          Awaited<ReturnType<typeof getHealth>>
        >,
        'initialData'
      >;
    request?: SecondParameter<typeof sendRequest>;
  },
  queryClient?: QueryClient,
): DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };
export function useGetHealth<
  TData = Awaited<ReturnType<typeof getHealth>>,
  TError = ErrorType<ErrorResponse | ErrorResponse>,
>(
  options?: {
    query?: Partial<UseQueryOptions<Awaited<ReturnType<typeof getHealth>>, TError, TData>> &
      Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getHealth>>,
          TError,
          Awaited<ReturnType<typeof getHealth>>
        >,
        'initialData'
      >;
    request?: SecondParameter<typeof sendRequest>;
  },
  queryClient?: QueryClient,
): UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };
export function useGetHealth<
  TData = Awaited<ReturnType<typeof getHealth>>,
  TError = ErrorType<ErrorResponse | ErrorResponse>,
>(
  options?: {
    query?: Partial<UseQueryOptions<Awaited<ReturnType<typeof getHealth>>, TError, TData>>;
    request?: SecondParameter<typeof sendRequest>;
  },
  queryClient?: QueryClient,
): UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };
/**
 * @summary Get Health
 */

export function useGetHealth<
  TData = Awaited<ReturnType<typeof getHealth>>,
  TError = ErrorType<ErrorResponse | ErrorResponse>,
>(
  options?: {
    query?: Partial<UseQueryOptions<Awaited<ReturnType<typeof getHealth>>, TError, TData>>;
    request?: SecondParameter<typeof sendRequest>;
  },
  queryClient?: QueryClient,
): UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {
  const queryOptions = getGetHealthQueryOptions(options);

  const query = useQuery(queryOptions, queryClient) as UseQueryResult<TData, TError> & {
    queryKey: DataTag<QueryKey, TData, TError>;
  };

  query.queryKey = queryOptions.queryKey;

  return query;
}

/**
 * Return the AI calls charged in the current quota day, and the limit.
 * @summary Get Usage
 */
export const getUsage = (options?: SecondParameter<typeof sendRequest>, signal?: AbortSignal) => {
  return sendRequest<Usage>({ url: `/usage`, method: 'GET', signal }, options);
};

export const getGetUsageQueryKey = () => {
  return [`/usage`] as const;
};

export const getGetUsageQueryOptions = <
  TData = Awaited<ReturnType<typeof getUsage>>,
  TError = ErrorType<ErrorResponse | ErrorResponse>,
>(options?: {
  query?: Partial<UseQueryOptions<Awaited<ReturnType<typeof getUsage>>, TError, TData>>;
  request?: SecondParameter<typeof sendRequest>;
}) => {
  const { query: queryOptions, request: requestOptions } = options ?? {};

  const queryKey = queryOptions?.queryKey ?? getGetUsageQueryKey();

  const queryFn: QueryFunction<Awaited<ReturnType<typeof getUsage>>> = ({ signal }) =>
    getUsage(requestOptions, signal);

  return { queryKey, queryFn, ...queryOptions } as UseQueryOptions<
    Awaited<ReturnType<typeof getUsage>>,
    TError,
    TData
  > & { queryKey: DataTag<QueryKey, TData, TError> };
};

export type GetUsageQueryResult = NonNullable<Awaited<ReturnType<typeof getUsage>>>;
export type GetUsageQueryError = ErrorType<ErrorResponse | ErrorResponse>;

export function useGetUsage<
  TData = Awaited<ReturnType<typeof getUsage>>,
  TError = ErrorType<ErrorResponse | ErrorResponse>,
>(
  options: {
    query: Partial<UseQueryOptions<Awaited<ReturnType<typeof getUsage>>, TError, TData>> &
      Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getUsage>>,
          TError,
          Awaited<ReturnType<typeof getUsage>>
        >,
        'initialData'
      >;
    request?: SecondParameter<typeof sendRequest>;
  },
  queryClient?: QueryClient,
): DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };
export function useGetUsage<
  TData = Awaited<ReturnType<typeof getUsage>>,
  TError = ErrorType<ErrorResponse | ErrorResponse>,
>(
  options?: {
    query?: Partial<UseQueryOptions<Awaited<ReturnType<typeof getUsage>>, TError, TData>> &
      Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getUsage>>,
          TError,
          Awaited<ReturnType<typeof getUsage>>
        >,
        'initialData'
      >;
    request?: SecondParameter<typeof sendRequest>;
  },
  queryClient?: QueryClient,
): UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };
export function useGetUsage<
  TData = Awaited<ReturnType<typeof getUsage>>,
  TError = ErrorType<ErrorResponse | ErrorResponse>,
>(
  options?: {
    query?: Partial<UseQueryOptions<Awaited<ReturnType<typeof getUsage>>, TError, TData>>;
    request?: SecondParameter<typeof sendRequest>;
  },
  queryClient?: QueryClient,
): UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };
/**
 * @summary Get Usage
 */

export function useGetUsage<
  TData = Awaited<ReturnType<typeof getUsage>>,
  TError = ErrorType<ErrorResponse | ErrorResponse>,
>(
  options?: {
    query?: Partial<UseQueryOptions<Awaited<ReturnType<typeof getUsage>>, TError, TData>>;
    request?: SecondParameter<typeof sendRequest>;
  },
  queryClient?: QueryClient,
): UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {
  const queryOptions = getGetUsageQueryOptions(options);

  const query = useQuery(queryOptions, queryClient) as UseQueryResult<TData, TError> & {
    queryKey: DataTag<QueryKey, TData, TError>;
  };

  query.queryKey = queryOptions.queryKey;

  return query;
}

/**
 * Store a report on generated text, and queue its mail to support.
 * @summary Create Report
 */
export const createReport = (
  reportForm: ReportForm,
  options?: SecondParameter<typeof sendRequest>,
  signal?: AbortSignal,
) => {
  const formData = new FormData();
  formData.append(`reason`, reportForm.reason);
  formData.append(`text`, reportForm.text);
  if (reportForm.source !== undefined && reportForm.source !== null) {
    formData.append(`source`, reportForm.source);
  }
  if (reportForm.comment !== undefined) {
    formData.append(`comment`, reportForm.comment);
  }
  if (reportForm.screenshot !== undefined) {
    formData.append(`screenshot`, reportForm.screenshot);
  }

  return sendRequest<void>(
    {
      url: `/reports`,
      method: 'POST',
      headers: { 'Content-Type': 'multipart/form-data' },
      data: formData,
      signal,
    },
    options,
  );
};

export const getCreateReportMutationOptions = <
  TError = ErrorType<ErrorResponse | ErrorResponse>,
  TContext = unknown,
>(options?: {
  mutation?: UseMutationOptions<
    Awaited<ReturnType<typeof createReport>>,
    TError,
    { data: ReportForm },
    TContext
  >;
  request?: SecondParameter<typeof sendRequest>;
}): UseMutationOptions<
  Awaited<ReturnType<typeof createReport>>,
  TError,
  { data: ReportForm },
  TContext
> => {
  const mutationKey = ['createReport'];
  const { mutation: mutationOptions, request: requestOptions } = options
    ? options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey
      ? options
      : { ...options, mutation: { ...options.mutation, mutationKey } }
    : { mutation: { mutationKey }, request: undefined };

  const mutationFn: MutationFunction<
    Awaited<ReturnType<typeof createReport>>,
    { data: ReportForm }
  > = (props) => {
    const { data } = props ?? {};

    return createReport(data, requestOptions);
  };

  return { mutationFn, ...mutationOptions };
};

export type CreateReportMutationResult = NonNullable<Awaited<ReturnType<typeof createReport>>>;
export type CreateReportMutationBody = ReportForm;
export type CreateReportMutationError = ErrorType<ErrorResponse | ErrorResponse>;

/**
 * @summary Create Report
 */
export const useCreateReport = <
  TError = ErrorType<ErrorResponse | ErrorResponse>,
  TContext = unknown,
>(
  options?: {
    mutation?: UseMutationOptions<
      Awaited<ReturnType<typeof createReport>>,
      TError,
      { data: ReportForm },
      TContext
    >;
    request?: SecondParameter<typeof sendRequest>;
  },
  queryClient?: QueryClient,
): UseMutationResult<
  Awaited<ReturnType<typeof createReport>>,
  TError,
  { data: ReportForm },
  TContext
> => {
  const mutationOptions = getCreateReportMutationOptions(options);

  return useMutation(mutationOptions, queryClient);
};

/**
 * Return the verses that match a query, best first. A search costs no AI call.
 * @summary Search Verses
 */
export const searchVerses = (
  searchRequest: SearchRequest,
  options?: SecondParameter<typeof sendRequest>,
  signal?: AbortSignal,
) => {
  return sendRequest<SearchResponse>(
    {
      url: `/search`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: searchRequest,
      signal,
    },
    options,
  );
};

export const getSearchVersesMutationOptions = <
  TError = ErrorType<ErrorResponse | ErrorResponse>,
  TContext = unknown,
>(options?: {
  mutation?: UseMutationOptions<
    Awaited<ReturnType<typeof searchVerses>>,
    TError,
    { data: SearchRequest },
    TContext
  >;
  request?: SecondParameter<typeof sendRequest>;
}): UseMutationOptions<
  Awaited<ReturnType<typeof searchVerses>>,
  TError,
  { data: SearchRequest },
  TContext
> => {
  const mutationKey = ['searchVerses'];
  const { mutation: mutationOptions, request: requestOptions } = options
    ? options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey
      ? options
      : { ...options, mutation: { ...options.mutation, mutationKey } }
    : { mutation: { mutationKey }, request: undefined };

  const mutationFn: MutationFunction<
    Awaited<ReturnType<typeof searchVerses>>,
    { data: SearchRequest }
  > = (props) => {
    const { data } = props ?? {};

    return searchVerses(data, requestOptions);
  };

  return { mutationFn, ...mutationOptions };
};

export type SearchVersesMutationResult = NonNullable<Awaited<ReturnType<typeof searchVerses>>>;
export type SearchVersesMutationBody = SearchRequest;
export type SearchVersesMutationError = ErrorType<ErrorResponse | ErrorResponse>;

/**
 * @summary Search Verses
 */
export const useSearchVerses = <
  TError = ErrorType<ErrorResponse | ErrorResponse>,
  TContext = unknown,
>(
  options?: {
    mutation?: UseMutationOptions<
      Awaited<ReturnType<typeof searchVerses>>,
      TError,
      { data: SearchRequest },
      TContext
    >;
    request?: SecondParameter<typeof sendRequest>;
  },
  queryClient?: QueryClient,
): UseMutationResult<
  Awaited<ReturnType<typeof searchVerses>>,
  TError,
  { data: SearchRequest },
  TContext
> => {
  const mutationOptions = getSearchVersesMutationOptions(options);

  return useMutation(mutationOptions, queryClient);
};

/**
 * Apply the phone's changes, and return one page of the account's. Guests get 403.
 * @summary Sync Records
 */
export const syncRecords = (
  syncRequest: SyncRequest,
  options?: SecondParameter<typeof sendRequest>,
  signal?: AbortSignal,
) => {
  return sendRequest<SyncResponse>(
    {
      url: `/sync`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: syncRequest,
      signal,
    },
    options,
  );
};

export const getSyncRecordsMutationOptions = <
  TError = ErrorType<ErrorResponse | ErrorResponse>,
  TContext = unknown,
>(options?: {
  mutation?: UseMutationOptions<
    Awaited<ReturnType<typeof syncRecords>>,
    TError,
    { data: SyncRequest },
    TContext
  >;
  request?: SecondParameter<typeof sendRequest>;
}): UseMutationOptions<
  Awaited<ReturnType<typeof syncRecords>>,
  TError,
  { data: SyncRequest },
  TContext
> => {
  const mutationKey = ['syncRecords'];
  const { mutation: mutationOptions, request: requestOptions } = options
    ? options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey
      ? options
      : { ...options, mutation: { ...options.mutation, mutationKey } }
    : { mutation: { mutationKey }, request: undefined };

  const mutationFn: MutationFunction<
    Awaited<ReturnType<typeof syncRecords>>,
    { data: SyncRequest }
  > = (props) => {
    const { data } = props ?? {};

    return syncRecords(data, requestOptions);
  };

  return { mutationFn, ...mutationOptions };
};

export type SyncRecordsMutationResult = NonNullable<Awaited<ReturnType<typeof syncRecords>>>;
export type SyncRecordsMutationBody = SyncRequest;
export type SyncRecordsMutationError = ErrorType<ErrorResponse | ErrorResponse>;

/**
 * @summary Sync Records
 */
export const useSyncRecords = <
  TError = ErrorType<ErrorResponse | ErrorResponse>,
  TContext = unknown,
>(
  options?: {
    mutation?: UseMutationOptions<
      Awaited<ReturnType<typeof syncRecords>>,
      TError,
      { data: SyncRequest },
      TContext
    >;
    request?: SecondParameter<typeof sendRequest>;
  },
  queryClient?: QueryClient,
): UseMutationResult<
  Awaited<ReturnType<typeof syncRecords>>,
  TError,
  { data: SyncRequest },
  TContext
> => {
  const mutationOptions = getSyncRecordsMutationOptions(options);

  return useMutation(mutationOptions, queryClient);
};
