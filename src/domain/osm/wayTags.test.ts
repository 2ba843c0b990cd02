import { WAY_CLASS } from '../ways/types';
import { getWalkableAttributes } from './wayTags';

function getAttributes(tags: Record<string, string>) {
  return getWalkableAttributes(new Map(Object.entries(tags)));
}

describe('getWalkableAttributes', () => {
  it.each([
    ['footway', WAY_CLASS.path],
    ['track', WAY_CLASS.path],
    ['steps', WAY_CLASS.steps],
    ['service', WAY_CLASS.service],
    ['residential', WAY_CLASS.minorRoad],
    ['primary_link', WAY_CLASS.majorRoad],
  ])('classifies highway=%s', (highway, wayClass) => {
    expect(getAttributes({ highway })).toEqual({ wayClass, name: null });
  });

  it.each<Record<string, string>>([
    { highway: 'motorway' },
    { highway: 'motorway_link', foot: 'yes' },
    { highway: 'construction' },
    { highway: 'trunk', motorroad: 'yes' },
    { highway: 'cycleway', foot: 'no' },
    { highway: 'path', foot: 'private' },
    { highway: 'service', access: 'private' },
    { highway: 'track', access: 'no' },
  ])('excludes %j', (tags) => {
    expect(getAttributes(tags)).toBeNull();
  });

  it('includes a private road that is open to people on foot', () => {
    expect(getAttributes({ highway: 'track', access: 'private', foot: 'permissive' })).not.toBeNull();
  });
});
