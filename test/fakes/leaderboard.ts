import type { ApiSchemas } from '@/api/types';
import type { FakeResponse, FakeServer, RecordedRequest } from '@test/fakes/server';

/** The leaderboard routes of `server`. */
export class FakeLeaderboard {
  entries: ApiSchemas['LeaderboardEntry'][] = [];
  /** The response to every post. */
  rank: ApiSchemas['LeaderboardRank'] = { rank: 42, of: 250, tiedCount: 0 };
  /** Applies each request, but sends no response. */
  dropsResponses = false;

  constructor(server: FakeServer) {
    server.addHandler((request) => {
      if (!request.path.startsWith('/leaderboard')) return undefined;
      const response = this.handleRequest(request);
      return this.dropsResponses ? 'noResponse' : response;
    });
  }

  private deleteEntry(anonId: string) {
    this.entries = this.entries.filter((entry) => entry.anonId !== anonId);
  }

  private handleRequest({ method, path, body }: RecordedRequest): FakeResponse {
    if (method === 'GET')
      return { status: 200, body: { bandCounts: [30, 55, 50, 70, 25, 12, 6, 2] } };
    if (method === 'DELETE') {
      this.deleteEntry(path.replace('/leaderboard/', ''));
      return { status: 204 };
    }
    const entry = body as ApiSchemas['LeaderboardEntry'];
    this.deleteEntry(entry.anonId);
    this.entries.push(entry);
    return { status: 200, body: this.rank };
  }
}
