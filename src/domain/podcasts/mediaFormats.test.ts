import { detectAudioExtension, detectImageExtension } from './mediaFormats';

const encodeHeader = (text: string) => Buffer.from(text, 'latin1');

it.each([
  ['ID3\x04', 'mp3'],
  ['\xff\xfb\x90', 'mp3'],
  ['\xff\xf1\x50', 'aac'],
  ['\0\0\0\x20ftypM4A ', 'm4a'],
  ['OggS\0', 'ogg'],
  ['RIFF\n\0\0\0WAVE', 'wav'],
  ['fLaC\0', 'flac'],
])('detects %j as %s whatever its name says', (header, expected) => {
  expect(detectAudioExtension(encodeHeader(header), 'episode.opus')).toBe(expected);
});

it('uses the name for binary content without a signature', () => {
  expect(detectAudioExtension(new Uint8Array(256), 'https://audio.example/1.MP3?a=b')).toBe('mp3');
});

it.each(['<!DOCTYPE html>', '\xef\xbb\xbf\r\n<html>', '{"error":"expired"}', ''])(
  'rejects the text %j named as audio',
  (text) => {
    expect(detectAudioExtension(encodeHeader(text), 'episode.mp3')).toBeNull();
  },
);

it.each([
  ['\xff\xd8\xff\xe0', 'jpg'],
  ['\x89PNG\r\n', 'png'],
  ['<html>', null],
])('detects the image %j as %s', (header, expected) => {
  expect(detectImageExtension(encodeHeader(header))).toBe(expected);
});
