import ReactNativeBlobUtil from 'react-native-blob-util';
import { excludeDataFromBackup } from './backupExclusion';

jest.mock('expo-file-system', () => ({ Paths: { document: { uri: 'file:///container/Documents/' } } }));
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));

it('excludes Documents by its path, because the library adds the file scheme', async () => {
  await excludeDataFromBackup();

  expect(ReactNativeBlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith('/container/Documents/');
});
