import type { ItemRef } from '@/domain/catalog/catalog';
import { BRICK_COLORS, PALETTES } from '@/theme/colors';

import { MINIFIG_IMAGES, MODEL_IMAGES } from './artworkImages';
import {
  EVERYDAY_OUTFITS,
  FIXED_THEME_RULES,
  MINIFIG_NAME_RULES,
  SET_NAME_RULES,
  THEME_RULES,
  type ArtworkRule,
  type Choices,
  type ModelName,
  type OutfitName,
} from './artworkRules';
import { mixColors } from './mixColors';

const { blue, green, orange, pink, purple, slate, teal, yellow } = BRICK_COLORS;
const TINTS: Choices<string> = [orange, blue, green, purple, yellow, teal, pink];
/** Orange and yellow turn brown when mixed into the dark surface. */
const DARK_TINTS: Choices<string> = [blue, green, purple, slate, teal, pink];
const TINT_RATIO = 0.15;

/** `refId` decides the colours, and the other fields the drawing. */
export type ArtworkSubject = ItemRef & {
  name?: string;
  theme?: string;
  seriesName?: string | null;
  isCollectibleFigure?: boolean;
};

/** Picks the same choice for the same `key` on every device. */
function pickByHash<Choice>(choices: Choices<Choice>, key: string): Choice {
  // FNV-1a. Its low bits repeat between similar keys, so the index comes from the higher ones.
  const hash = [...key].reduce(
    (state, character) => Math.imul(state ^ character.charCodeAt(0), 0x01000193),
    0x811c9dc5,
  );
  return choices[(hash >>> 8) % choices.length] ?? choices[0];
}

function findChoices<Choice>(rules: ArtworkRule<Choice>[], text = ''): Choices<Choice> | undefined {
  return rules.find(({ pattern }) => pattern.test(text))?.choices;
}

export function selectModel({ refId, name, theme, seriesName }: ArtworkSubject): ModelName {
  const choices =
    findChoices(FIXED_THEME_RULES, theme) ??
    findChoices(SET_NAME_RULES, name) ??
    findChoices(SET_NAME_RULES, seriesName ?? '') ??
    findChoices(THEME_RULES, theme);
  return choices ? pickByHash(choices, `${refId} model`) : 'bricks';
}

/** Hashes the name, so that a collectible figure and its one-bag set look the same. */
export function selectOutfit({ refId, name }: ArtworkSubject): OutfitName {
  return pickByHash(findChoices(MINIFIG_NAME_RULES, name) ?? EVERYDAY_OUTFITS, name ?? refId);
}

export function selectArtwork(subject: ArtworkSubject): number {
  return subject.kind === 'minifig' || subject.isCollectibleFigure
    ? MINIFIG_IMAGES[selectOutfit(subject)]
    : pickByHash(MODEL_IMAGES[selectModel(subject)], `${subject.refId} colors`);
}

/** A pastel on a light `surfaceColor`, and a deep shade on a dark one. */
export function getArtworkBackground({ refId }: ItemRef, surfaceColor: string): string {
  const tints = surfaceColor === PALETTES.dark.surface ? DARK_TINTS : TINTS;
  return mixColors(surfaceColor, pickByHash(tints, `${refId} tint`), TINT_RATIO);
}
