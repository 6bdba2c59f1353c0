import { type AxiosAdapter, type AxiosInstance, create, isAxiosError } from 'axios';
import { ZodError, type ZodType } from 'zod';

const REQUEST_TIMEOUT_MS = 10_000;

/** The HTTP status of a failed request, or null if no response arrived. */
export function getErrorStatus(error: unknown): number | null {
  return isAxiosError(error) ? (error.response?.status ?? null) : null;
}

/** Whether `error` is that of a failed request, or of a response body that is invalid. */
export function isRequestError(error: unknown): boolean {
  return isAxiosError(error) || error instanceof SyntaxError || error instanceof ZodError;
}

function isClientError(error: unknown): boolean {
  const status = getErrorStatus(error);
  return status !== null && status >= 400 && status < 500;
}

/** A client that times out after 10 s, and retries once unless the server answered 4xx. */
export function createHttpClient(baseUrl: string, adapter?: AxiosAdapter): AxiosInstance {
  const config = {
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter,
    // Rejects truncated JSON and a captive portal's HTML, which axios would return as a string.
    transformResponse: (body: string, _headers: unknown, status?: number): unknown =>
      status === 200 ? JSON.parse(body) : null,
  };
  const client = create(config);
  const retryClient = create(config);
  client.interceptors.response.use(undefined, (error: unknown) => {
    if (isAxiosError(error) && error.config && !isClientError(error)) {
      return retryClient.request(error.config);
    }
    throw error;
  });
  return client;
}

/** The validated body of `GET path`, or null if the server answers 404. */
export async function fetchOptional<Body>(
  http: AxiosInstance,
  path: string,
  schema: ZodType<Body>,
): Promise<Body | null> {
  try {
    return schema.parse((await http.get(path)).data);
  } catch (error) {
    if (getErrorStatus(error) === 404) return null;
    throw error;
  }
}
