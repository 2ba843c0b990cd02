import type { Services } from '@/services';
import { DATA_TOPICS } from '@/services/core/dataChanges';
import { resetDevStores } from './createDevStore';
import { DEMO_PROFILE } from './demoProfile';
import { DEV_FEATURES } from './features';
import { seedLargeData } from './largeData';

/** The local storage key of the preset to install at the next load, or of `installed` once that is done. */
const INSTALLATION_KEY = 'farstride.dev.installation';

const PRESETS = {
  firstLaunch: { hasDemoData: true, hasLargeData: false, isOnboarded: false },
  fresh: { hasDemoData: false, hasLargeData: false, isOnboarded: false },
  empty: { hasDemoData: false, hasLargeData: false, isOnboarded: true },
  demo: { hasDemoData: true, hasLargeData: false, isOnboarded: true },
  large: { hasDemoData: true, hasLargeData: true, isOnboarded: true },
};

export type InstallationPreset = keyof typeof PRESETS;

function isPreset(name: string): name is InstallationPreset {
  return name in PRESETS;
}

export async function applyPendingPreset(services: Services): Promise<void> {
  const name = localStorage.getItem(INSTALLATION_KEY) ?? 'firstLaunch';
  if (!isPreset(name)) return;
  localStorage.setItem(INSTALLATION_KEY, 'installed');

  if (PRESETS[name].hasDemoData) {
    for (const feature of DEV_FEATURES) await feature.seedDemoData?.(services);
  }
  if (PRESETS[name].hasLargeData) await seedLargeData(services);
  if (PRESETS[name].isOnboarded) {
    for (const feature of DEV_FEATURES) await feature.grantPermissions?.(services);
    await services.settings.createProfile(DEMO_PROFILE);
  }
  services.dataChanges.notify(...DATA_TOPICS);
}

/** Deletes everything, then reloads the page with `preset` pending. */
export async function reinstallApp(services: Services, preset: InstallationPreset): Promise<void> {
  await services.data.deleteAllData();
  resetDevStores();
  localStorage.setItem(INSTALLATION_KEY, preset);
  location.assign('/');
}
