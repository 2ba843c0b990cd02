import { getMapName } from './mapNames';

describe('getMapName', () => {
  it.each([
    ['Goeteborg.osm.pbf', 'Goeteborg'],
    ['isle-of-man-latest.osm.pbf', 'Isle of man'],
    ['andorra-270108.osm (1).pbf', 'Andorra'],
    ['planet_-1.9,57.6_-1.7,57.7.osm.pbf', 'Custom area'],
    ['.osm.pbf', 'Custom area'],
  ])('names %s "%s"', (fileName, expectedName) => {
    expect(getMapName(fileName)).toBe(expectedName);
  });
});
