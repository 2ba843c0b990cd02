import type { ProfileFields } from '@/domain/profile/profileForm';

export const DEMO_PROFILE: ProfileFields = { birthYear: 1991, sex: null, maxHr: 187, units: 'km' };
