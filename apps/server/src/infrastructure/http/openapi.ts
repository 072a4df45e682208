import { ERROR_STATUSES } from '@streetball/core/contract/error-codes';
import {
  API_PREFIX,
  getPathParameterNames,
  hasRequestBody,
  type RouteDefinition,
} from '@streetball/core/contract/route-definition';
import { ROUTES } from '@streetball/core/contract/routes';
import { toJsonSchema, type JsonSchema } from '@valibot/to-json-schema';
import * as v from 'valibot';

const errorSchema = v.object({
  code: v.picklist(Object.keys(ERROR_STATUSES)),
  message: v.string(),
  details: v.optional(v.record(v.string(), v.unknown())),
});

/** Transformations and custom checks have no JSON Schema equivalent and are omitted. */
function convertSchema(schema: v.GenericSchema): JsonSchema {
  return { ...toJsonSchema(schema, { target: 'draft-2020-12', errorMode: 'ignore' }), $schema: undefined };
}

function buildJsonContent(schema: JsonSchema): object {
  return { 'application/json': { schema } };
}

function buildOperation(operationId: string, route: RouteDefinition): object {
  const pathParameterNames = getPathParameterNames(route);
  const entries = Object.entries(route.input.entries);
  const bodyEntries = hasRequestBody(route) ? entries.filter(([name]) => !pathParameterNames.includes(name)) : [];
  const urlEntries = entries.filter((entry) => !bodyEntries.includes(entry));
  return {
    operationId,
    summary: route.summary,
    security: route.access === 'public' ? [] : [{ session: [] }],
    'x-rate-limit': route.rateLimit,
    parameters: urlEntries.map(([name, schema]) => ({
      name,
      in: pathParameterNames.includes(name) ? 'path' : 'query',
      required: schema.type !== 'optional',
      schema: convertSchema(schema),
    })),
    requestBody:
      bodyEntries.length === 0
        ? undefined
        : { required: true, content: buildJsonContent(convertSchema(v.object(Object.fromEntries(bodyEntries)))) },
    responses: {
      200: { description: 'Success', content: buildJsonContent(convertSchema(route.output)) },
      default: { description: 'Error', content: buildJsonContent({ $ref: '#/components/schemas/Error' }) },
    },
  };
}

export function buildOpenApiDocument(publicUrl: string): object {
  const paths: Record<string, object> = {};
  for (const [name, route] of Object.entries(ROUTES)) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: buildOperation(name, route) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Streetball API', version: '1' },
    servers: [{ url: publicUrl + API_PREFIX }],
    paths,
    components: {
      schemas: { Error: convertSchema(errorSchema) },
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
    },
  };
}
