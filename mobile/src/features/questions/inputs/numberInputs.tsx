import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionList, type Option } from '@/components';
import { CHALLENGE_ICONS } from '@/features/challenges';
import { useProfile, type Profile } from '@/features/profile';
import { useToday } from '@/hooks/useToday';
import { useFormatter } from '@/i18n';
import { shiftDate } from '@/lib/localDate';

import { suggestDailyMinutes } from '../answers';
import { describeHijriOffset } from '../questionTexts';
import type { AnswerForm } from '../useAnswerForm';

export function DailyMinutesInput({ value, setValue }: AnswerForm<'dailyMinutes'>): ReactElement {
  const { t } = useTranslation();
  const suggestedMinutes = suggestDailyMinutes(useProfile());
  const options = ([5, 10, 20] as const).map((minutes): Option<Profile['dailyMinutes']> => {
    const label = t('questions.dailyMinutes.minutes', { count: minutes });
    return {
      value: minutes,
      icon: 'clock',
      label:
        minutes === suggestedMinutes
          ? t('questions.dailyMinutes.suggested', { minutes: label })
          : label,
      description: t(`questions.dailyMinutes.parts${minutes}`),
    };
  });
  return <OptionList options={options} selectedValues={[value]} onSelect={setValue} />;
}

export function ChallengeInput({ value, setValue }: AnswerForm<'challengeLength'>): ReactElement {
  const { t } = useTranslation();
  const options: Option<Profile['challengeLength']>[] = [
    ...([7, 21, 30, 90] as const).map((length) => ({
      value: length,
      icon: CHALLENGE_ICONS[length],
      label: t('common.dayCount', { count: length }),
      description: t(`questions.challengeLength.days${length}`),
    })),
    { value: null, icon: 'feather', label: t('questions.challengeLength.none') },
  ];
  return <OptionList options={options} selectedValues={[value]} onSelect={setValue} />;
}

export function HijriOffsetInput({ value, setValue }: AnswerForm<'hijriOffsetDays'>): ReactElement {
  const { t } = useTranslation();
  const { formatHijriDate } = useFormatter();
  const today = useToday();
  const options = [-2, -1, 0, 1, 2].map((offsetDays) => ({
    value: offsetDays,
    label: describeHijriOffset(offsetDays, t),
    description: formatHijriDate(shiftDate(today, offsetDays)) ?? undefined,
  }));
  return <OptionList options={options} selectedValues={[value]} onSelect={setValue} />;
}
