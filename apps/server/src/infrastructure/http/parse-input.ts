import { ApiError } from '@streetball/core/contract/api-error';
import { hasRequestBody, type RouteDefinition } from '@streetball/core/contract/route-definition';
import type { FastifyRequest } from 'fastify';
import * as v from 'valibot';

const MAX_RECEIVED_LENGTH = 80;

function describeIssue(issue: v.GenericIssue): string {
  const path = v.getDotPath(issue) ?? 'input';
  if (issue.input === undefined) return `${path} is required`;
  const expected = issue.expected ?? `a value that passes the ${issue.type} validation`;
  return `${path}: expected ${expected}, received ${issue.received.slice(0, MAX_RECEIVED_LENGTH)}`;
}

export function parseInput<Schema extends v.GenericSchema>(schema: Schema, input: unknown): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (!result.success) throw new ApiError('invalid_input', describeIssue(result.issues[0]));
  return result.output;
}

function getBaseType(schema: v.GenericSchema): string {
  return 'wrapped' in schema ? getBaseType(schema.wrapped as v.GenericSchema) : schema.type;
}

/** Path and query values are strings. One that does not convert is left for the schema to reject. */
function convertUrlValue(value: unknown, type: string | undefined): unknown {
  if (typeof value !== 'string' || value.trim() === '') return value;
  if (type === 'number' && Number.isFinite(Number(value))) return Number(value);
  if (type === 'boolean' && (value === 'true' || value === 'false')) return value === 'true';
  return value;
}

export function createInputParser(route: RouteDefinition): (request: FastifyRequest) => unknown {
  const types = new Map(Object.entries(route.input.entries).map(([name, schema]) => [name, getBaseType(schema)]));

  function convertUrlValues(values: unknown): Record<string, unknown> {
    const entries = Object.entries(values as Record<string, unknown>);
    return Object.fromEntries(entries.map(([name, value]) => [name, convertUrlValue(value, types.get(name))]));
  }

  return (request) => {
    const values = hasRequestBody(route) ? (request.body ?? {}) : convertUrlValues(request.query);
    if (typeof values !== 'object' || Array.isArray(values)) {
      throw new ApiError('invalid_input', 'The request body must be a JSON object');
    }
    return parseInput(route.input, { ...values, ...convertUrlValues(request.params) });
  };
}
