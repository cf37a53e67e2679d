import { OpenAPIHono, type z } from '@hono/zod-openapi';
import { ApiError, errorBodySchema } from './errors.js';

interface JsonContent<Schema> {
  description: string;
  content: { 'application/json': { schema: Schema } };
}

export const BEARER_SECURITY = [{ bearer: [] }];

export function describeJson<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): JsonContent<Schema> {
  return { description, content: { 'application/json': { schema } } };
}

export function describeJsonBody<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): JsonContent<Schema> & { required: true } {
  return { ...describeJson(schema, description), required: true };
}

export function describeError(description: string): JsonContent<typeof errorBodySchema> {
  return describeJson(errorBodySchema, description);
}

/** Creates a router that answers a failed validation with `invalidRequest` and the field's path. */
export function createRouter(): OpenAPIHono {
  return new OpenAPIHono({
    defaultHook: (result) => {
      if (!result.success) {
        const [issue] = result.error.issues;
        const fieldPath = issue?.path.join('.') || result.target;
        throw new ApiError('invalidRequest', `${fieldPath}: ${issue?.message}`);
      }
    },
  });
}
