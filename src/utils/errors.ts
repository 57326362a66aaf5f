import { ZodError } from 'zod';

/** One line for the user, whatever was thrown. */
export function messageOf(error: unknown): string {
  if (error instanceof ZodError) {
    const [{ path, message }] = error.issues;
    return path.length > 0 ? `${path.join('.')}: ${message}` : message;
  }
  return error instanceof Error ? error.message : String(error);
}
