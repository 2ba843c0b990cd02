import type { NewProfile } from '@/services/core/settingsService';

export const TEST_PROFILE: NewProfile = { birthYear: 1990, sex: null, maxHr: null, units: 'km' };
