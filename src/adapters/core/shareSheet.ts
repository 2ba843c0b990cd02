import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { ShareSheet } from '@/ports/files';
import { getStoredFile } from './storedFiles';

export const shareSheet: ShareSheet = {
  shareFile(path, { mimeType }) {
    // iOS reads the type from the extension. Given a type, expo-sharing appends that type's extension too.
    return shareAsync(getStoredFile(path).uri, Platform.OS === 'android' ? { mimeType } : {});
  },
};
