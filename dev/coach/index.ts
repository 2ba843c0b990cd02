import type { CoachAdapters } from '@/ports/coach';
import type { DevFeature } from '../devFeature';
import { CoachControls, simulatedBackgroundRefresh } from './CoachControls';
import { seedTrainingHistory } from './trainingHistory';

export const coachFeature: DevFeature<CoachAdapters> = {
  adapters: { backgroundRefresh: simulatedBackgroundRefresh },
  Controls: CoachControls,
  seedDemoData: seedTrainingHistory,
};
