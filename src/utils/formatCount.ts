import { BYTES_PER_MB } from './units';

/** "49,947" */
export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 route", "1,200 points" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** "320 KB", "4.2 MB", "58 MB", "1.3 GB" */
export function formatBytes(byteCount: number): string {
  const megabytes = byteCount / BYTES_PER_MB;
  if (megabytes < 1) return `${Math.ceil(byteCount / 1024)} KB`;
  if (megabytes < 1024) return `${megabytes.toFixed(megabytes < 10 ? 1 : 0)} MB`;
  return `${(megabytes / 1024).toFixed(1)} GB`;
}
