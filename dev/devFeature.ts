import type { ComponentType } from 'react';
import type { Services } from '@/services';

/** What one feature contributes to the browser preview. */
export interface DevFeature<FeatureAdapters> {
  adapters: FeatureAdapters;
  /** The feature's section of the dev panel. It renders in React DOM, outside the app. */
  Controls?: ComponentType<{ services: Services }>;
  /** Called once the services are open. */
  connectServices?: (services: Services) => void;
  /** Stores demo data in an empty database. It can run before onboarding, without a profile. */
  seedDemoData?: (services: Services) => Promise<void>;
  /** Grants what onboarding would request, for the installation presets that skip it. */
  grantPermissions?: (services: Services) => Promise<void>;
}
