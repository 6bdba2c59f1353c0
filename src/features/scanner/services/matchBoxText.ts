import { listSetsByNumbers, listSetsByWords } from '@/db/repositories/boxCandidates';
import { type BoxCandidate, isFullMatch, rankBoxCandidates } from '@/domain/scanning/boxMatch';
import { parseBoxText } from '@/domain/scanning/boxText';
import type { Runtime } from '@/runtime/runtime';

/** The cached sets that agree with the recognised `lines` of a photo, best first. */
export async function matchBoxText(
  { database }: Runtime,
  lines: string[],
): Promise<BoxCandidate[]> {
  const text = parseBoxText(lines);
  const numberedSets = await database.read((sql) => listSetsByNumbers(sql, text.numbers));
  const numberedCandidates = rankBoxCandidates(text, numberedSets);
  if (numberedCandidates.some(isFullMatch)) return numberedCandidates;

  // The number may be misread or out of the picture.
  const namedSets = await database.read((sql) => listSetsByWords(sql, text.words));
  const setsByNumber = new Map([...numberedSets, ...namedSets].map((set) => [set.refId, set]));
  return rankBoxCandidates(text, [...setsByNumber.values()]);
}
