import type { Tone } from '@/constants/theme';
import type { HealthAccess } from '@/ports/health';
import { isHealthConnected } from '@/services/health/healthAccess';
import { useAction } from '../useAction';
import { useLocalQuery } from '../useLocalQuery';
import { useServices } from '../useServices';

interface AccessTexts {
  /** The value of the Settings row. */
  statusText: string;
  statusTone: Tone;
  /** What the status means and what changes it. */
  description: string;
  /** The label of a button that calls `resolveAccess`; null when nothing can change the status. */
  actionLabel: string | null;
}

function describeAccess(access: HealthAccess, storeName: string): AccessTexts {
  const texts: Record<HealthAccess, AccessTexts> = {
    undetermined: {
      statusText: 'Not connected',
      statusTone: 'secondary',
      description: `Reads sleep, HRV, heart rate and VO2 Max from ${storeName}.`,
      actionLabel: 'Connect health data',
    },
    granted: {
      statusText: 'Connected',
      statusTone: 'accent',
      description: `Choose what Farstride can read in ${storeName}.`,
      actionLabel: `Open ${storeName}`,
    },
    partial: {
      statusText: 'Partly allowed',
      statusTone: 'warning',
      description: `Some data is switched off for Farstride in ${storeName}.`,
      actionLabel: `Open ${storeName}`,
    },
    denied: {
      statusText: 'Not allowed',
      statusTone: 'warning',
      description: `Allow Farstride to read your data in ${storeName}.`,
      actionLabel: `Open ${storeName}`,
    },
    not_installed: {
      statusText: 'Not installed',
      statusTone: 'warning',
      description: `Install or update ${storeName} to share health data with the coach.`,
      actionLabel: `Install ${storeName}`,
    },
    update_required: {
      statusText: 'Update needed',
      statusTone: 'warning',
      description: `Update ${storeName} to share health data with the coach.`,
      actionLabel: `Update ${storeName}`,
    },
    unsupported: {
      statusText: 'Not available',
      statusTone: 'secondary',
      description: `${storeName} isn't available on this device.`,
      actionLabel: null,
    },
  };
  return texts[access];
}

interface HealthAccessState extends AccessTexts {
  /** Undefined while loading. */
  access: HealthAccess | undefined;
  isConnected: boolean;
  /** Shows the permission prompt while it can be shown; otherwise opens the health store's settings. */
  resolveAccess: () => void;
  isResolving: boolean;
}

export function useHealthAccess(): HealthAccessState {
  const { health, adapters } = useServices();
  const { data } = useLocalQuery({
    queryKey: ['healthAccess'],
    queryFn: health.getAccess,
    topics: ['permissions'],
  });
  const access = data ?? 'undetermined';
  const resolve = useAction(async () => {
    if (access === 'undetermined') await health.requestAccess();
    else if (access !== 'unsupported') await adapters.healthSource.openSettings();
  }, `Couldn't open ${adapters.healthSource.storeName}.`);

  return {
    ...describeAccess(access, adapters.healthSource.storeName),
    access: data,
    isConnected: isHealthConnected(access),
    resolveAccess: () => resolve.mutate(),
    isResolving: resolve.isPending,
  };
}
