import { useQuery } from '@tanstack/react-query';
import { startOfDay, addDays } from 'date-fns';

import { toLocalDate, type LocalDate } from '@/lib/localDate';
import { useServices } from '@/services';

// Bounds the delay after a change of the device's clock or time zone.
const MAX_CHECK_INTERVAL_MS = 60_000;

/** Returns the local date, and renders again at midnight and when the app resumes on a new day. */
export function useToday(): LocalDate {
  const { clock } = useServices();
  const getToday = (): LocalDate => toLocalDate(clock.getNow());

  return useQuery({
    queryKey: ['today'],
    queryFn: getToday,
    initialData: getToday,
    staleTime: 0,
    refetchInterval: () => {
      const now = clock.getNow();
      const timeToMidnightMs = startOfDay(addDays(now, 1)).getTime() - now.getTime();
      return Math.min(timeToMidnightMs, MAX_CHECK_INTERVAL_MS);
    },
  }).data;
}
