const FLAG_16_BIT_VALUE = 0b001;
const FLAG_CONTACT_DETECTED = 0b010;
const FLAG_CONTACT_SUPPORTED = 0b100;

/** Sensors report 0, or an arbitrary value, while they search for a pulse. */
const MIN_BPM = 25;
const MAX_BPM = 250;

/** Decodes Bluetooth's Heart Rate Measurement. Returns null without skin contact or a plausible value. */
export function decodeHeartRateMeasurement(bytes: readonly number[]): number | null {
  const [flags, lowByte, highByte] = bytes;
  const is16Bit = (flags & FLAG_16_BIT_VALUE) !== 0;
  if (bytes.length < (is16Bit ? 3 : 2)) return null;
  if (flags & FLAG_CONTACT_SUPPORTED && !(flags & FLAG_CONTACT_DETECTED)) return null;
  const bpm = is16Bit ? lowByte | (highByte << 8) : lowByte;
  return bpm >= MIN_BPM && bpm <= MAX_BPM ? bpm : null;
}
