import type { Challenge } from '@/features/challenges';
import type { Message } from '@/features/chat';
import type { JournalDraft, JournalEntry } from '@/features/journal';
import { getTranslator, type Formatter, type Language } from '@/i18n';
import { toLocalDate, type LocalDate } from '@/lib/localDate';
import { formatReference } from '@/quran';

import type { ExportData } from './exportData';

const RULE = '='.repeat(32);

const joinLines = (lines: (string | null)[]): string => lines.filter(Boolean).join('\n');

/** Returns the readable file, with headings and dates in `language`. Omits empty sections. */
export function formatAsText(data: ExportData, language: Language, formatter: Formatter): string {
  const t = getTranslator(language);
  const formatDate = (date: LocalDate): string => formatter.formatDate(date, 'dayMonthYear');
  const formatInstant = (instant: string): string => formatDate(toLocalDate(new Date(instant)));
  const formatVerse = (verseKey: string): string => formatReference(verseKey, language);
  const { streak, activeDates, challenges } = data.progress;

  function formatEntry({ date, verseKey, promptText, body }: JournalEntry | JournalDraft): string {
    return joinLines([
      formatter.joinPhrases([formatDate(date), verseKey && formatVerse(verseKey)]),
      promptText && `${t('common.aiWritten')}: ${promptText}`,
      body,
    ]);
  }

  function formatChallenge({ lengthDays, startDate, status, completedDates }: Challenge): string {
    return formatter.joinPhrases([
      t('challenges.name', { count: lengthDays }),
      formatDate(startDate),
      t(`challenges.status.${status}`),
      t('common.countOfTotal', { current: completedDates.length, total: lengthDays }),
    ]);
  }

  function formatMessage({ role, text, citedVerseKeys }: Message): string {
    const author = t(`export.authors.${role}`);
    return joinLines([
      `${author}: ${text}`,
      formatter.joinPhrases(citedVerseKeys.map(formatVerse)),
    ]);
  }

  const streakLines = (['current', 'longest'] as const).map(
    (kind) => `${t(`library.streak.${kind}`)}: ${t('common.dayCount', { count: streak[kind] })}`,
  );
  const sections: [heading: string, paragraphs: string[]][] = [
    [t('journal.title'), data.journal.map(formatEntry)],
    [
      formatter.joinPhrases([t('journal.title'), t('journal.draft')]),
      data.journalDrafts.map(formatEntry),
    ],
    [t('library.segments.bookmarks'), data.bookmarks.map(({ verseKey }) => formatVerse(verseKey))],
    [t('library.calendar'), [joinLines(streakLines), joinLines(activeDates.map(formatDate))]],
    [t('library.segments.challenges'), challenges.map(formatChallenge)],
    [
      t('export.conversations'),
      data.conversations.flatMap(({ title, createdAt, messages }) => [
        formatter.joinPhrases([formatInstant(createdAt), title]),
        ...messages.map(formatMessage),
      ]),
    ],
  ];

  const paragraphs = sections
    .filter(([, content]) => content.length > 0)
    .flatMap(([heading, content]) => [joinLines([RULE, heading, RULE]), ...content]);
  const title = formatter.joinPhrases([t('common.appName'), formatInstant(data.exportedAt)]);
  return `${[title, ...paragraphs].filter(Boolean).join('\n\n')}\n`;
}
