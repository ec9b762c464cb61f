import { useQuery } from '@tanstack/react-query';

import { getCommentary, type Commentary, type CommentaryRequest } from '@/api/generated';
import { useRunWithQuota } from '@/features/billing';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useReportSaveFailure } from '@/hooks/useReportSaveFailure';
import { useServices } from '@/services';
import { useRecord, useRecordStore } from '@/storage';

import { buildCommentaryId, commentaryCollection, saveCommentary } from './savedCommentary';

export type CommentaryState =
  | { status: 'loading' | 'offline' }
  | { status: 'ready'; commentary: Commentary }
  | { status: 'failed'; error: Error; retry(): void };

/** Reads the phone's copy, and asks the server only when there is none. */
export function useCommentary(request: CommentaryRequest): CommentaryState {
  const store = useRecordStore();
  const { clock } = useServices();
  const isOnline = useIsOnline();
  const runWithQuota = useRunWithQuota();
  const reportSaveFailure = useReportSaveFailure();
  const id = buildCommentaryId(request);
  const saved = useRecord(commentaryCollection, id);

  async function fetchCommentary(): Promise<Commentary> {
    const commentary = await runWithQuota(() => getCommentary(request));
    saveCommentary(store, id, commentary, clock.getNow()).catch(reportSaveFailure);
    return commentary;
  }

  const fetched = useQuery({
    queryKey: ['commentary', id],
    queryFn: fetchCommentary,
    enabled: isOnline && !saved.isPending && !saved.data,
    staleTime: Infinity,
    // A repeated request could open the paywall, so the user decides on it.
    refetchOnWindowFocus: false,
    retry: false,
  });

  const commentary = saved.data?.commentary ?? fetched.data;
  if (commentary) return { status: 'ready', commentary };
  if (!isOnline && !saved.isPending) return { status: 'offline' };
  if (fetched.error && !fetched.isFetching)
    return { status: 'failed', error: fetched.error, retry: () => void fetched.refetch() };
  return { status: 'loading' };
}
