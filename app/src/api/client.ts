import createClient, { type Client } from 'openapi-fetch';
import { AppError, parseErrorResponse } from './app-error';
import type { components, paths } from './schema';

const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = Client<paths>;
/** A type from the server's OpenAPI document. */
export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name];

/** Calls `send` with the headers that authenticate it, and may call it again with new ones. */
export type Authorize = <Result>(
  send: (headers: Record<string, string>) => Promise<Result>,
) => Promise<Result>;

async function fetchText(
  url: string,
  init: RequestInit,
): Promise<{ status: number; text: string }> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    return { status: response.status, text: await response.text() };
  } catch {
    throw new AppError('network');
  } finally {
    clearTimeout(timer);
  }
}

/** Every failure, including an error status, rejects with an `AppError`. */
export function createApiClient(
  baseUrl: string,
  authorize: Authorize = (send) => send({}),
): ApiClient {
  return createClient<paths>({
    baseUrl,
    async fetch(request) {
      const body = (await request.text()) || undefined;
      return authorize(async (headers) => {
        const { status, text } = await fetchText(request.url, {
          method: request.method,
          body,
          headers: body ? { ...headers, 'content-type': 'application/json' } : headers,
        });
        if (status >= 400) throw parseErrorResponse(text);
        return new Response(text || null, { status });
      });
    },
  });
}

export async function readData<Data>(response: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await response;
  if (data === undefined) throw new AppError('network');
  return data;
}
