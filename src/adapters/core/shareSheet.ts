import { shareAsync } from 'expo-sharing';
import type { ShareSheet } from '@/ports/files';
import { getStoredFile } from './storedFiles';

export const shareSheet: ShareSheet = {
  shareFile: (path, { mimeType, uti }) => shareAsync(getStoredFile(path).uri, { mimeType, UTI: uti }),
};
