import { z } from 'zod';

const identifiedSchema = z.object({ id: z.string() });

/** Accepts a stored copy of a server document, which the server validated when it was written. */
export function createDocumentSchema<Model extends { id: string }>(): z.ZodType<Model> {
  return z.custom<Model>((value) => identifiedSchema.safeParse(value).success);
}
