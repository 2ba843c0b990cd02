import { z } from 'zod';
import { collapseWhitespace, countCharacters } from '@/utils/text';

export const MAX_ROUTE_NAME_LENGTH = 60;

export const routeNameSchema = z
  .string()
  .overwrite(collapseWhitespace)
  .min(1, 'Enter a name')
  .refine(
    (name) => countCharacters(name) <= MAX_ROUTE_NAME_LENGTH,
    `Use at most ${MAX_ROUTE_NAME_LENGTH} characters`,
  );

export const routeFormSchema = z.object({ name: routeNameSchema });
