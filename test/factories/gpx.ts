export const TWO_TRACK_POINTS = '<trkpt lat="57.68" lon="11.94"/><trkpt lat="57.69" lon="11.95"/>';

export function createTrackXml(trackPoints = TWO_TRACK_POINTS): string {
  return `<trk><trkseg>${trackPoints}</trkseg></trk>`;
}

/** A UTF-8 GPX file whose root element holds `content`. */
export function createGpxBytes(content: string): Uint8Array {
  return new TextEncoder().encode(`<gpx version="1.1">${content}</gpx>`);
}
