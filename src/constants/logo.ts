/** The Farstride mark in a 100 × 100 view box: a trail that climbs from a start dot to an arrow. */
export const LOGO = {
  trailPath: 'M22 78H52a11 11 0 0 0 0-22H40a11 11 0 0 1 0-22H52q8 0 13-5',
  arrowPath: 'M82 12 73 41 67 27 53 21Z',
  start: { x: 22, y: 78, radius: 8 },
  strokeWidth: 9,
};
