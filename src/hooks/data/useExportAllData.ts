import { useEffect, useRef, useState } from 'react';
import { useAction } from '../useAction';
import { useServices } from '../useServices';

interface DataExport {
  /** From 0 to 1; null while no export runs. */
  progress: number | null;
  startExport: () => void;
  cancelExport: () => void;
}

/** Leaving the screen cancels the export, so that the share sheet never opens over another screen. */
export function useExportAllData(): DataExport {
  const { data } = useServices();
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const exportData = useAction(
    (signal: AbortSignal) => data.exportAllData({ signal, onProgress: setProgress }),
    "Couldn't export your data. Free up some storage and try again.",
  );

  return {
    progress: exportData.isPending ? progress : null,
    startExport() {
      controllerRef.current = new AbortController();
      setProgress(0);
      exportData.mutate(controllerRef.current.signal);
    },
    cancelExport: () => controllerRef.current?.abort(),
  };
}
