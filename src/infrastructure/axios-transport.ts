import { create, isAxiosError } from 'axios';
import { z } from 'zod';

import { ApiError, type ApiTransport } from '@/application/services/api-transport';
import { errorCodeValues, type Route, type RouteInput, type RouteOutput } from '@/models';

const REQUEST_TIMEOUT_MS = 10_000;
// The timeout covers the whole download, and an export can be several megabytes.
const EXPORT_TIMEOUT_MS = 120_000;

const errorBodySchema = z.object({
  // A newer server can send a code that this release does not know.
  code: z.enum(errorCodeValues).catch('internal'),
  message: z.string(),
  field: z.string().optional(),
});

interface RequestParts {
  path?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

function buildRequest(route: Route, { path, query, body }: RequestParts) {
  const [method, template = ''] = route.split(' ');
  return {
    method,
    url: template.replace(/{(\w+)}/g, (_, name: string) => encodeURIComponent(path?.[name] ?? '')),
    params: query,
    data: body,
    timeout: route.endsWith('/export') ? EXPORT_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
  };
}

// The axios error is not kept as a cause, because it holds the request's body and token.
function convertError(route: Route, error: unknown): ApiError {
  const body = errorBodySchema.safeParse(isAxiosError(error) && error.response?.data);
  return new ApiError(body.data ?? { code: 'unreachable', message: `${route}: ${String(error)}` });
}

export function createAxiosTransport(serverUrl: string): ApiTransport {
  const client = create({ baseURL: serverUrl });

  return {
    async sendRequest<R extends Route>(route: R, input: RouteInput<R>, token: string | undefined) {
      try {
        const response = await client.request<RouteOutput<R>>({
          ...buildRequest(route, input),
          headers: token ? { Authorization: `Bearer ${token}` } : {},
        });
        return response.data;
      } catch (error) {
        throw convertError(route, error);
      }
    },
  };
}
