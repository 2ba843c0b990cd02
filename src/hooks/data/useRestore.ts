import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { OpenedExport } from '@/services/data/openExport';
import { requestConfirmation } from '@/store/dialogStore';
import { useAction } from '../useAction';
import { useServices } from '../useServices';
import { useProfile } from '../useSettings';

export type RestoreState =
  | { step: 'choosing' | 'checking' | 'restored' }
  | { step: 'rejected'; error: unknown }
  | { step: 'reviewing'; openedExport: OpenedExport }
  | { step: 'restoring'; progress: number };

interface Restore {
  state: RestoreState;
  chooseFile: () => void;
  /** Asks for confirmation, then restores. A failure returns to `reviewing`. */
  confirmRestore: (openedExport: OpenedExport) => Promise<void>;
}

const REPLACE_CONFIRMATION = {
  title: 'Replace your data?',
  message:
    "The routes, runs, bookmarks, coach history, health data, podcasts and settings on this phone are replaced, and downloaded episodes are removed. It can't be undone.",
  confirmLabel: 'Replace',
  isDestructive: true,
};
const NEW_PHONE_CONFIRMATION = {
  title: 'Restore this export?',
  message: 'Farstride will start with the profile and the data in this file.',
  confirmLabel: 'Restore',
};

export function useRestore(): Restore {
  const { adapters, data } = useServices();
  const isOnboarded = useProfile() !== null;
  const [progress, setProgress] = useState(0);
  const openFile = useMutation({ mutationFn: data.openExport });
  const pickFile = useAction(async () => {
    const file = await adapters.filePicker.pickFile();
    if (file) openFile.mutate(file);
  }, "Couldn't open that file.");
  const restore = useAction(
    (openedExport: OpenedExport) => data.restoreExport(openedExport, setProgress),
    "Couldn't restore, and nothing was changed. Free up some storage and try again.",
  );

  function getState(): RestoreState {
    if (restore.isSuccess) return { step: 'restored' };
    if (restore.isPending) return { step: 'restoring', progress };
    if (openFile.isSuccess) return { step: 'reviewing', openedExport: openFile.data };
    if (openFile.isError) return { step: 'rejected', error: openFile.error };
    return { step: openFile.isPending ? 'checking' : 'choosing' };
  }

  return {
    state: getState(),
    chooseFile: () => pickFile.mutate(),
    async confirmRestore(openedExport) {
      if (!(await requestConfirmation(isOnboarded ? REPLACE_CONFIRMATION : NEW_PHONE_CONFIRMATION))) return;
      setProgress(0);
      restore.mutate(openedExport);
    },
  };
}
