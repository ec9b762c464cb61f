import type { Topic } from '@/api/generated';
import type { Language } from '@/i18n';
import { getTopicTexts } from '@/quran';

const DEFAULT_TOPICS: Topic[] = ['peace', 'forgiveness', 'purpose'];
const QUESTION_COUNT = 3;

/** Takes the topics in turn, starting further along for each `rotation`. */
export function selectStarterQuestions(
  topics: Topic[],
  language: Language,
  rotation: number,
): string[] {
  const allTopics = [...new Set([...topics, ...DEFAULT_TOPICS])].slice(
    0,
    Math.max(topics.length, QUESTION_COUNT),
  );
  const questions = [0, 1].flatMap((index) =>
    allTopics.flatMap((topic) => getTopicTexts(topic, language).starterQuestions[index] ?? []),
  );
  const start = rotation % questions.length;
  return [...questions, ...questions].slice(start, start + QUESTION_COUNT);
}
