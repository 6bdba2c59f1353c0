import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { ApiSchemas } from '@/api/types';

import type { MinifigListing, SetListing } from '../factories';

type CatalogPage = ApiSchemas['CatalogPage'];

export interface CatalogContent extends Partial<
  Pick<CatalogPage, 'prices' | 'priceHistories' | 'bagCodes' | 'fxRates'>
> {
  sets?: SetListing[];
  minifigs?: MinifigListing[];
}

export interface RecordedRequest {
  method: string;
  path: string;
  params: Record<string, string | null>;
  body: unknown;
}

/** A string `body` is sent as it is. `'noResponse'` is a timeout or a refused connection. */
export type FakeResponse = { status: number; body?: unknown } | 'noResponse';

/** Returns undefined to leave the request to the earlier handlers. */
type RequestHandler = (
  request: RecordedRequest,
) => FakeResponse | undefined | Promise<FakeResponse | undefined>;

/** The price server, in memory, as an axios adapter. Each published version is one page. */
export class FakeServer {
  catalogId = 'test-catalog';
  isReachable = true;
  credits: CatalogPage['credits'] = [];
  requests: RecordedRequest[] = [];
  private versions: { publishedAt: string; content: CatalogContent }[] = [];
  private handlers: RequestHandler[] = [];

  publish(content: CatalogContent, publishedAt = this.getNextTimestamp()) {
    this.versions.push({ publishedAt, content });
  }

  /** Simulates a switch to another, empty server database. */
  replaceDatabase() {
    this.catalogId += '-replaced';
    this.versions = [];
  }

  addHandler(handler: RequestHandler) {
    this.handlers.unshift(handler);
  }

  /** Answers a route such as `'POST /leaderboard'` from now on. */
  setResponse(route: string, response: FakeResponse) {
    this.addHandler(({ method, path }) => (`${method} ${path}` === route ? response : undefined));
  }

  adapter = async (config: InternalAxiosRequestConfig) => {
    const request = {
      method: String(config.method).toUpperCase(),
      path: String(config.url),
      params: config.params ?? {},
      body: config.data ? JSON.parse(config.data) : undefined,
    };
    this.requests.push(request);
    const result = await this.handleRequest(request);
    if (result === 'noResponse') throw new AxiosError('Network Error', 'ERR_NETWORK', config);

    const data = typeof result.body === 'string' ? result.body : JSON.stringify(result.body);
    const response = { data, status: result.status, statusText: '', headers: {}, config };
    if (result.status >= 400)
      throw new AxiosError('Request failed', undefined, config, {}, response);
    return response;
  };

  private getNextTimestamp() {
    const lastTime = Date.parse(this.versions.at(-1)?.publishedAt ?? '1970-01-01');
    return new Date(Math.max(Date.now(), lastTime + 1)).toISOString();
  }

  private async handleRequest(request: RecordedRequest): Promise<FakeResponse> {
    if (!this.isReachable) return 'noResponse';
    for (const handler of this.handlers) {
      const response = await handler(request);
      if (response) return response;
    }
    if (request.path === '/catalog') return { status: 200, body: this.getPage(request.params) };
    if (request.path.startsWith('/discover/'))
      return { status: 200, body: { setNumbers: [], gains: {} } };
    return { status: 404, body: { detail: 'Not Found' } };
  }

  private getPage({ since, cursor }: RecordedRequest['params']): CatalogPage {
    const newerVersions = this.versions.filter(({ publishedAt }) => publishedAt > (since ?? ''));
    const pageIndex = Number(cursor ?? 0);
    const { sets = [], minifigs = [], ...otherRows } = newerVersions[pageIndex]?.content ?? {};
    return {
      catalogId: this.catalogId,
      publishedAt: this.versions.at(-1)?.publishedAt ?? this.getNextTimestamp(),
      nextCursor: pageIndex < newerVersions.length ? String(pageIndex + 1) : null,
      pageIndex,
      pageCount: newerVersions.length + 1,
      credits: this.credits,
      sets,
      valuations: sets,
      minifigs,
      minifigPrices: minifigs,
      prices: [],
      priceHistories: [],
      bagCodes: [],
      fxRates: [],
      ...otherRows,
    };
  }
}
