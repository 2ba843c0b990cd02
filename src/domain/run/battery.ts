const LOW_BATTERY_PERCENT = 15;

/** Rounded, because the platforms report 15% as the 32-bit float 0.150000006. */
export function getBatteryPercent(level: number): number {
  return Math.round(level * 100);
}

export function isBatteryLow(level: number, isCharging: boolean): boolean {
  return !isCharging && getBatteryPercent(level) <= LOW_BATTERY_PERCENT;
}
