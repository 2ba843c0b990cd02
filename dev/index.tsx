// The Metro runtime must load first for Fast Refresh to work.
import '@expo/metro-runtime';
import { createRoot } from 'react-dom/client';
import { registerApp } from '@/registerApp';
import type { Services } from '@/services';
import { DEV_ADAPTERS, DEV_FEATURES } from './features';
import { applyPendingPreset } from './installation';
import { DevPanel } from './panel/DevPanel';

async function startDevTools(services: Services): Promise<void> {
  for (const feature of DEV_FEATURES) feature.connectServices?.(services);
  await applyPendingPreset(services);
  const container = document.body.appendChild(document.createElement('div'));
  createRoot(container).render(<DevPanel services={services} />);
}

registerApp(DEV_ADAPTERS).store.subscribe((launch) => {
  if (launch.status === 'ready') void startDevTools(launch.services);
  if (launch.status === 'failed') console.error(launch.error);
});
