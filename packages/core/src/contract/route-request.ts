import { API_PREFIX, getPathParameterNames, hasRequestBody, type RouteDefinition } from './route-definition';

export interface RouteRequest {
  path: string;
  method: string;
  headers: Record<string, string>;
  body?: string;
}

/** Distributes the flat `input` of a route over the path, the query and the body. */
export function buildRouteRequest(route: RouteDefinition, input: object, token: string | null): RouteRequest {
  const values = new Map(Object.entries(input));
  const pathParameterNames = getPathParameterNames(route);
  const path =
    API_PREFIX + route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(values.get(name))));
  const entries = [...values].filter(([name, value]) => value !== undefined && !pathParameterNames.includes(name));
  const headers: Record<string, string> = token === null ? {} : { authorization: `Bearer ${token}` };

  if (hasRequestBody(route)) {
    const body = JSON.stringify(Object.fromEntries(entries));
    return { path, method: route.method, headers: { ...headers, 'content-type': 'application/json' }, body };
  }
  const query = entries.map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`).join('&');
  return { path: query === '' ? path : `${path}?${query}`, method: route.method, headers };
}
