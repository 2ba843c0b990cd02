import type { ProfileFields } from '@/domain/profile/profileForm';

export const TEST_PROFILE: ProfileFields = { birthYear: 1990, sex: null, maxHr: null, units: 'km' };
