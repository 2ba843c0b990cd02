import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { shareSheet } from './shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE_TYPE = { mimeType: 'text/x-opml' };

it('shares a stored file by its file URI', async () => {
  await shareSheet.shareFile('exports/podcasts.opml', FILE_TYPE);

  expect(jest.mocked(shareAsync).mock.lastCall?.[0]).toMatch(/^file:.*\/exports\/podcasts\.opml$/);
});

it('passes the type only on Android, so that iOS keeps the file name', async () => {
  await shareSheet.shareFile('exports/podcasts.opml', FILE_TYPE);

  expect(jest.mocked(shareAsync).mock.lastCall?.[1]).toEqual(Platform.OS === 'android' ? FILE_TYPE : {});
});
