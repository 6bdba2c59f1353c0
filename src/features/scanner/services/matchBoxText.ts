import { listBoxCandidates } from '@/db/repositories/boxCandidates';
import { type BoxCandidate, rankBoxCandidates } from '@/domain/boxMatch';
import { parseBoxText } from '@/domain/boxText';
import type { Runtime } from '@/runtime/runtime';

/** The cached sets that agree with the recognised `lines` of a photo, best first. */
export async function matchBoxText(
  { database }: Runtime,
  lines: string[],
): Promise<BoxCandidate[]> {
  const text = parseBoxText(lines);
  return rankBoxCandidates(text, await database.read((sql) => listBoxCandidates(sql, text)));
}
