import type { NewProfile } from '@/services/core/settingsService';

export const DEMO_PROFILE: NewProfile = { birthYear: 1991, sex: null, maxHr: 187, units: 'km' };
