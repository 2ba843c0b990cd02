import { convertToShortUnit, METERS_PER_UNIT, SHORT_UNIT, type Units } from '@/utils/units';

const MAX_WIDTH_PX = 72;

interface ScaleBar {
  widthPx: number;
  label: string;
}

/** Returns the largest of 1, 2, 5, 10, 20, 50, ... that is at most `value`. */
function roundDownToStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find((factor) => factor * magnitude <= value) ?? 1);
}

export function getScaleBar(metersPerPixel: number, units: Units): ScaleBar {
  const maxLengthM = MAX_WIDTH_PX * metersPerPixel;
  const isShort = maxLengthM < METERS_PER_UNIT[units];
  const maxValue = isShort ? convertToShortUnit(maxLengthM, units) : maxLengthM / METERS_PER_UNIT[units];
  const value = roundDownToStep(maxValue);
  return {
    widthPx: (MAX_WIDTH_PX * value) / maxValue,
    label: `${value} ${isShort ? SHORT_UNIT[units] : units}`,
  };
}
