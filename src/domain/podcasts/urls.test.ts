import { getFeedUrlKey, normalizeFeedUrl, resolveHttpUrl } from './urls';

describe('normalizeFeedUrl', () => {
  it.each([
    ['  https://show.example/feed \n', 'https://show.example/feed'],
    ['https:// show.example/my feed', 'https://show.example/my%20feed'],
    ['show.example/feed', 'https://show.example/feed'],
    ['show.example:8443/feed', 'https://show.example:8443/feed'],
    ['HTTP://Show.Example/Feed#latest', 'http://show.example/Feed'],
    ['feed://show.example/feed', 'https://show.example/feed'],
    ['feed:http://show.example/feed', 'http://show.example/feed'],
    ['podcast://show.example/feed?token=a', 'https://show.example/feed?token=a'],
    ['podcast://https://show.example/feed', 'https://show.example/feed'],
  ])('reads %j as %s', (text, expected) => {
    expect(normalizeFeedUrl(text)).toBe(expected);
  });

  it.each([
    '',
    'running',
    'the long run',
    'file:///feed.xml',
    'ftp://show.example/feed',
    'javascript:alert(1)',
    'feed:file:///a.xml',
  ])('rejects %j', (text) => {
    expect(normalizeFeedUrl(text)).toBeNull();
  });
});

describe('resolveHttpUrl', () => {
  it.each([
    ['audio/1.mp3', 'https://show.example/audio/1.mp3'],
    ['//cdn.example/1.mp3', 'https://cdn.example/1.mp3'],
    [
      'https://cdn.example/café run [1].mp3?a=b|c',
      'https://cdn.example/caf%C3%A9%20run%20%5B1%5D.mp3?a=b%7Cc',
    ],
    ['https://cdn.example/100%.mp3', 'https://cdn.example/100%25.mp3'],
    [
      'https://cdn.example/https%3A%2F%2Fb.example%2F1.mp3',
      'https://cdn.example/https%3A%2F%2Fb.example%2F1.mp3',
    ],
  ])('resolves %s to %s', (link, expected) => {
    expect(resolveHttpUrl(link, 'https://show.example/feed')).toBe(expected);
  });

  it.each(['', 'file:///1.mp3', 'content://media/1', 'data:audio/mpeg;base64,AAAA'])('rejects %j', (link) => {
    expect(resolveHttpUrl(link, 'https://show.example/feed')).toBeNull();
  });
});

describe('getFeedUrlKey', () => {
  it('ignores the scheme, www and a trailing slash', () => {
    expect(getFeedUrlKey('http://www.show.example/feed/')).toBe(getFeedUrlKey('https://show.example/feed'));
  });

  it('distinguishes queries', () => {
    expect(getFeedUrlKey('https://show.example/?id=1')).not.toBe(getFeedUrlKey('https://show.example/?id=2'));
  });
});
