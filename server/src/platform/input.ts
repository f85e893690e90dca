import type { FieldErrors } from '@dancecard/domain/refusal';
import type { z } from 'zod';
import { invalid } from './errors';

export function parseInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const fields: FieldErrors = {};
  for (const { path, message } of parsed.error.issues.slice(0, 50)) {
    if (path.length > 0) fields[path.join('.')] ??= message;
  }
  const [first] = parsed.error.issues;
  throw invalid(first!.message, first!.path.length > 0 ? fields : undefined);
}
