import { decodeHeartRateMeasurement } from './heartRateMeasurement';

it.each([
  ['an 8-bit value', [0b000, 142]],
  ['a 16-bit value', [0b001, 142, 0]],
  ['a value with skin contact', [0b110, 142]],
  ['a value followed by RR intervals', [0b10000, 142, 0xb0, 0x01]],
])('decodes %s', (_title, bytes) => {
  expect(decodeHeartRateMeasurement(bytes)).toBe(142);
});

it.each([
  ['lost skin contact', [0b100, 142]],
  ['a zero value', [0b000, 0]],
  ['an implausibly high value', [0b001, 142, 1]],
  ['a truncated 16-bit value', [0b001, 142]],
  ['an empty payload', []],
])('returns null for %s', (_title, bytes) => {
  expect(decodeHeartRateMeasurement(bytes)).toBeNull();
});
