import { createFileName, normalizeForSearch, truncateText } from './text';

it.each([
  ['Göteborg', 'goteborg'],
  ['Go\u0308teborg', 'goteborg'],
  ['Tromsø', 'tromso'],
  ['Łódź', 'lodz'],
  ['Gießen', 'giessen'],
])('normalizes "%s" to "%s"', (text, expected) => {
  expect(normalizeForSearch(text)).toBe(expected);
});

it('truncates without splitting a surrogate pair', () => {
  expect(truncateText('ab🏃🏃', 3)).toBe('ab🏃');
});

it.each([
  ['../../etc/passwd', 'etc passwd.gpx'],
  ['5k: "fast"?', '5k fast.gpx'],
  ['...', 'Farstride.gpx'],
])('turns the title "%s" into the file name "%s"', (title, expected) => {
  expect(createFileName(title, 'gpx')).toBe(expected);
});
