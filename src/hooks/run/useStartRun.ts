import { router } from 'expo-router';
import type { Services } from '@/services';
import type { StartRunOptions } from '@/services/run/runData';
import { requestConfirmation } from '@/store/dialogStore';
import { showToast } from '@/store/toastStore';
import { useAction, type Action } from '../useAction';
import { useServices } from '../useServices';
import { useRunStatus } from './useActiveRun';
import { fixLocationAccess, LOCATION_ACCESS_TEXTS } from './useLocationAccess';
import { useOpenRunScreen } from './useRunNavigation';

/** Prompts for the permission where possible. Otherwise it explains what blocks the run and offers the fix. */
async function ensureLocationAccess(services: Services): Promise<boolean> {
  const { location } = services.adapters;
  if ((await location.getAccess()) === 'undetermined') await fixLocationAccess(services, 'undetermined');
  const access = await location.getAccess();
  if (access === 'granted') return true;

  const { title, message, actionLabel } = LOCATION_ACCESS_TEXTS[access];
  const isConfirmed = await requestConfirmation({ title, message, confirmLabel: actionLabel });
  if (isConfirmed) await fixLocationAccess(services, access);
  return (await location.getAccess()) === 'granted';
}

/** Starts a run and opens its screen. While another run is in progress, it opens that one instead. */
export function useStartRun(): Action<StartRunOptions> {
  const services = useServices();
  const status = useRunStatus();
  const openRunScreen = useOpenRunScreen();

  return useAction(async (options: StartRunOptions) => {
    if (status) {
      showToast('Finish this run before you start another.', 'info');
      openRunScreen();
    } else if (await ensureLocationAccess(services)) {
      await services.run.startRun(options);
      router.navigate('/active-run');
    }
  }, "Couldn't start the run. Try again.");
}
