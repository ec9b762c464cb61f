import type { ReactElement } from 'react';

import { Topic } from '@/api/generated';
import { OptionList, type Option, type IconName } from '@/components';
import { MAX_TOPIC_COUNT, useProfile } from '@/features/profile';
import { useLanguage, type Language } from '@/i18n';
import { getTopicTexts } from '@/quran';

import type { AnswerForm } from '../useAnswerForm';

const TOPIC_ICONS: Record<Topic, IconName> = {
  patience: 'anchor',
  gratitude: 'sun',
  mercy: 'heart',
  forgiveness: 'droplet',
  hope: 'sunrise',
  trust: 'shield',
  peace: 'feather',
  prayer: 'moon',
  family: 'users',
  character: 'award',
  generosity: 'gift',
  justice: 'check-circle',
  knowledge: 'book-open',
  provision: 'cloud-drizzle',
  creation: 'globe',
  purpose: 'compass',
};

const ALL_TOPICS = Object.values(Topic);

function buildOption(topic: Topic, language: Language): Option<Topic> {
  return { value: topic, label: getTopicTexts(topic, language).name, icon: TOPIC_ICONS[topic] };
}

export function TopicsInput({ value: topics, setValue }: AnswerForm<'topics'>): ReactElement {
  const { code } = useLanguage();
  const options = ALL_TOPICS.map((topic) => ({
    ...buildOption(topic, code),
    isDisabled: topics.length >= MAX_TOPIC_COUNT && !topics.includes(topic),
  }));

  function toggleTopic(topic: Topic): void {
    setValue(
      topics.includes(topic) ? topics.filter((other) => other !== topic) : [...topics, topic],
    );
  }

  return (
    <OptionList
      isMultiple
      prefersGrid
      options={options}
      selectedValues={topics}
      onSelect={toggleTopic}
    />
  );
}

export function PrimaryTopicInput({ value, setValue }: AnswerForm<'primaryTopic'>): ReactElement {
  const { code } = useLanguage();
  const { topics } = useProfile();
  const options = (topics.length > 0 ? topics : ALL_TOPICS).map((topic) =>
    buildOption(topic, code),
  );

  return (
    <OptionList
      prefersGrid={topics.length === 0}
      options={options}
      selectedValues={[value]}
      onSelect={setValue}
    />
  );
}
