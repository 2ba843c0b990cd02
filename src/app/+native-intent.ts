import { requestGpxImport } from '@/store/gpxImportStore';

const FILE_URI_PATTERN = /^(file|content):/i;

/** Sends a file from "Open with Farstride" to the import screen. Other links pass unchanged. */
export function redirectSystemPath({ path }: { path: string }): string {
  if (!FILE_URI_PATTERN.test(path)) return path;
  requestGpxImport(path);
  return '/import';
}
