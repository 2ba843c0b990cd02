import type { UseQueryResult } from '@tanstack/react-query';
import type { OfflineMap } from '@/domain/ways/types';
import { requestConfirmation } from '@/store/dialogStore';
import type { MapImportState } from '@/store/mapImportStore';
import { showToast } from '@/store/toastStore';
import { useAction, type Action } from '../useAction';
import { useLocalQuery } from '../useLocalQuery';
import { useServices, useServiceStore } from '../useServices';

export function useOfflineMaps(): UseQueryResult<OfflineMap[]> {
  const { maps } = useServices();
  return useLocalQuery({ queryKey: ['offlineMaps'], queryFn: maps.listMaps, topics: ['maps'] });
}

export function useMapImportState(): MapImportState {
  return useServiceStore(useServices().maps.importStore, (state) => state);
}

/** Opens the file picker and imports the chosen file. */
export function useImportMap(): Action {
  const { adapters, maps, playHaptic } = useServices();
  return useAction(async () => {
    const file = await adapters.filePicker.pickFile();
    const map = file && (await maps.importMap(file));
    if (!map) return;
    playHaptic('success');
    showToast(`${map.name} is ready offline`);
  }, "Couldn't open that file.");
}

/** Cancels the running import, or dismisses the failure of the last one. */
export function useCancelMapImport(): Action {
  return useAction(useServices().maps.cancelImport, "Couldn't cancel the import.");
}

/** Asks for confirmation first. */
export function useDeleteMap(): Action<OfflineMap> {
  const { maps } = useServices();
  return useAction(async ({ id, name }: OfflineMap) => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete map?',
      message: `The paths of ${name} will no longer be drawn or used for planning. Your routes and runs stay.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await maps.deleteMap(id);
  }, "Couldn't delete the map.");
}
