import * as ExpoSpeech from 'expo-speech';
import { speech } from './speech';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

it('requests English by its bare subtag', () => {
  void speech.speak('Turn left');

  expect(ExpoSpeech.speak).toHaveBeenCalledWith('Turn left', expect.objectContaining({ language: 'en' }));
});

it('rejects on an engine error', async () => {
  jest
    .mocked(ExpoSpeech.speak)
    .mockImplementationOnce((_, options) => options?.onError?.(new Error('no voice')));

  await expect(speech.speak('Turn left')).rejects.toThrow('no voice');
});
