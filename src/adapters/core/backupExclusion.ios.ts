import { Paths } from 'expo-file-system';
import ReactNativeBlobUtil from 'react-native-blob-util';

/** Keeps the Documents directory, which holds the databases and all stored files, out of iCloud backups. */
export async function excludeDataFromBackup(): Promise<void> {
  await ReactNativeBlobUtil.ios.excludeFromBackupKey(Paths.document.uri.replace('file://', ''));
}
