import type { ZodType } from 'zod';
import { UserFacingError } from '@/utils/errors';

/** Applies a form's `schema` to `input`, and throws the message that the form would show. */
export function parseInput<Output, Input>(schema: ZodType<Output, Input>, input: Input): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new UserFacingError(result.error.issues[0].message);
  return result.data;
}
