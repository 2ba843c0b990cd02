import { z } from 'zod';
import { countCharacters } from '@/utils/text';

export const MAX_ROUTE_NAME_LENGTH = 60;

/** Replaces each run of white space and control characters with one space, and trims. */
export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\u0000-\u001f]+/g, ' ').trim();
}

export const routeNameSchema = z
  .string()
  .overwrite(collapseWhitespace)
  .min(1, 'Enter a name')
  .refine(
    (name) => countCharacters(name) <= MAX_ROUTE_NAME_LENGTH,
    `Use at most ${MAX_ROUTE_NAME_LENGTH} characters`,
  );

export const routeFormSchema = z.object({ name: routeNameSchema });
