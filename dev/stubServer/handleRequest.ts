import { ROUTES } from './routes';

interface StubResponse {
  status: number;
  body?: unknown;
}

type HandlersByMethod = Record<string, (pathParameter: string) => unknown>;

const NO_CONTENT: StubResponse = { status: 204 };
const NOT_FOUND: StubResponse = { status: 404, body: { detail: 'Not Found' } };

export function handleRequest(method: string, path: string): StubResponse {
  if (method === 'OPTIONS') return NO_CONTENT;
  for (const [template, handlers] of Object.entries<HandlersByMethod>(ROUTES)) {
    const match = path.match(`^${template.replace(/\{\w+\}/, '([^/]+)')}$`);
    const handler = handlers[method.toLowerCase()];
    if (!match || !handler) continue;
    const body = handler(match[1] ?? '');
    if (body === null) return NOT_FOUND;
    return body === undefined ? NO_CONTENT : { status: 200, body };
  }
  return NOT_FOUND;
}
