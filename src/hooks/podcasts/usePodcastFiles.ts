import { showToast } from '@/store/toastStore';
import { formatCount } from '@/utils/formatCount';
import { useAction, type Action } from '../useAction';
import { useServices } from '../useServices';

export function useImportAudioFile(): Action {
  const { podcasts } = useServices();
  return useAction(async () => {
    if ((await podcasts.importAudioFile()) !== null) showToast('Audio file added');
  }, "Couldn't add that file.");
}

export function useImportOpml(): Action {
  const { podcasts } = useServices();
  return useAction(async () => {
    const addedCount = await podcasts.importOpml();
    if (addedCount === null) return;
    if (addedCount === 0) return showToast('You already have every podcast in that file', 'info');
    showToast(`${formatCount(addedCount, 'podcast')} added`);
    await podcasts.feedSync.refreshStaleFeeds();
  }, "Couldn't import that file.");
}

export function useExportOpml(): Action {
  return useAction(useServices().podcasts.exportOpml, "Couldn't export your podcasts.");
}
