import { createSearchTerm, listSearchTerms, parsePlaceQuery } from './searchTerms';

it.each([
  ['GÖTEBORG', 'goteborg'],
  ['Tromsø', 'tromso'],
  ['Łódź', 'lodz'],
  ['Gießen', 'giessen'],
  ['İstanbul', 'istanbul'],
  ['Đà Nẵng', 'da nang'],
  ['King’s Lynn', 'kings lynn'],
  [' Aix-en-Provence ', 'aix en provence'],
  ['St. Moritz', 'st moritz'],
])('folds %s to %s', (text, expectedTerm) => {
  expect(createSearchTerm(text)).toBe(expectedTerm);
});

it('lists a name from each of its words', () => {
  expect(listSearchTerms('West Highland Way')).toEqual(['west highland way', 'highland way', 'way']);
});

it('reads the text after a comma as the area', () => {
  expect(parsePlaceQuery('Paris, Texas')).toEqual({ nameTerm: 'paris', areaTerm: 'texas' });
});

it.each(['', ' a ', '%%', ', Texas'])('does not search for "%s"', (text) => {
  expect(parsePlaceQuery(text)).toBeNull();
});
