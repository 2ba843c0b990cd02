import { skipToken, type UseQueryResult } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { GpxImportStep, GpxPreview } from '@/services/routes/gpxFiles';
import { acknowledgeGpxImport, gpxImportStore, requestGpxImport } from '@/store/gpxImportStore';
import type { Route } from '@/domain/routes/types';
import { useAction, type Action } from '../useAction';
import { useLocalQuery } from '../useLocalQuery';
import { useServices } from '../useServices';

/** Opens the system picker, then the import screen for the picked file. */
export function usePickGpxFile(): Action {
  const { filePicker } = useServices().adapters;
  return useAction(async () => {
    const file = await filePicker.pickFile();
    if (!file) return;
    requestGpxImport(file);
    router.navigate('/import');
  }, "Couldn't open that file.");
}

function openWaitingImport(): void {
  if (gpxImportStore.getState().isWaiting) router.navigate('/import');
}

/** Continues with a file that was opened with Farstride before onboarding was complete. */
export function useWaitingGpxImport(): void {
  useFocusEffect(openWaitingImport);
}

/** Reads the requested file. The query is disabled while no file has been requested. */
export function useGpxPreview(): { query: UseQueryResult<GpxPreview>; step: GpxImportStep } {
  const { routes } = useServices();
  const { source, requestCount } = useStore(gpxImportStore);
  const [step, setStep] = useState<GpxImportStep>('opening');
  useEffect(acknowledgeGpxImport, [requestCount]);

  const query = useLocalQuery({
    queryKey: ['gpxPreview', requestCount],
    queryFn: source ? () => routes.previewGpxFile(source, setStep) : skipToken,
    topics: [],
    structuralSharing: false,
    gcTime: 0,
    // The first read deletes the file's temporary copy.
    refetchOnWindowFocus: false,
  });
  return { query, step };
}

/** Saves `preview` under the name that is passed to `mutate`. */
export function useSaveGpxRoute({ points, waypoints }: GpxPreview): Action<string, Route> {
  const { routes } = useServices();
  return useAction(
    (name: string) => routes.createRoute({ name, source: 'gpx', points, waypoints }),
    "Couldn't save the route. Free up some storage and try again.",
  );
}
