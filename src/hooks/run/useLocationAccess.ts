import type { LocationAccess } from '@/ports/run';
import type { Services } from '@/services';
import { useAction } from '../useAction';
import { useLocalQuery } from '../useLocalQuery';
import { useServices } from '../useServices';

type BlockedLocationAccess = Exclude<LocationAccess, 'granted'>;

/** Why each state blocks a run, and the label of the button that resolves it. */
export const LOCATION_ACCESS_TEXTS: Record<
  BlockedLocationAccess,
  { title: string; message: string; actionLabel: string }
> = {
  undetermined: {
    title: 'Location needed',
    message: 'Farstride uses your position to guide and record your run. It never leaves this phone.',
    actionLabel: 'Allow location',
  },
  denied: {
    title: 'Location is denied',
    message: 'Runs need your position. In Settings, allow location for Farstride while using the app.',
    actionLabel: 'Open settings',
  },
  approximate: {
    title: 'Precise location is off',
    message: "An approximate position can't find your next turn. In Settings, turn on precise location.",
    actionLabel: 'Open settings',
  },
  services_disabled: {
    title: 'Location services are off',
    message: 'Location is switched off for the whole phone. Turn it on to start a run.',
    actionLabel: 'Turn on',
  },
};

/** Shows the system prompt where one exists, else opens the system settings. */
export async function fixLocationAccess(
  { adapters, dataChanges }: Services,
  access: LocationAccess | undefined,
): Promise<void> {
  if (access === 'denied' || access === 'approximate') await adapters.system.openSettings();
  else await adapters.location.requestAccess();
  dataChanges.notify('permissions');
}

interface LocationAccessState {
  /** Undefined until it has been read. It is read again on each return to the foreground. */
  access: LocationAccess | undefined;
  fixAccess: () => void;
}

export function useLocationAccess(): LocationAccessState {
  const services = useServices();
  const { data: access } = useLocalQuery({
    queryKey: ['locationAccess'],
    queryFn: () => services.adapters.location.getAccess(),
    topics: ['permissions'],
  });
  const fixAction = useAction(
    () => fixLocationAccess(services, access),
    "Couldn't open the location settings.",
  );
  return { access, fixAccess: () => fixAction.mutate() };
}
