import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { SessionType } from '@/domain/workout/types';
import type { PostRunPreview } from '@/services/coach/postRun';
import { useAction, type Action } from '../useAction';
import { useLocalQuery } from '../useLocalQuery';
import { useServices } from '../useServices';

interface PostRun {
  /** Keeps its data while the session type changes and after Save. */
  preview: UseQueryResult<PostRunPreview>;
  setSessionType: (sessionType: SessionType) => void;
  saveRun: Action;
}

/** The coach's part of the summary of the run that has just ended. */
export function usePostRun(): PostRun {
  const { coach } = useServices();
  const [selectedType, setSessionType] = useState<SessionType>();
  const preview = useLocalQuery({
    queryKey: ['coach', 'postRun', selectedType],
    queryFn: () => coach.previewPostRun(selectedType),
    topics: [],
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const saveRun = useAction(
    () => coach.saveRun(selectedType),
    "Couldn't save your run. It's still here, so try again.",
  );
  return { preview, setSessionType, saveRun };
}
