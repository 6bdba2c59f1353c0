/** Abbreviations, numerals and former theme names, each with the catalog's phrases for it. */
const PHRASES_BY_ALIAS: Record<string, string[]> = {
  ucs: ['ultimate collector'],
  cmf: ['collectible minifigures'],
  bdp: ['bricklink designer'],
  sw: ['star wars'],
  hp: ['harry potter'],
  lotr: ['lord rings'],
  potc: ['pirates caribbean'],
  tmnt: ['ninja turtles'],
  bttf: ['back future'],
  dnd: ['dungeons dragons'],
  'd d': ['dungeons dragons'],
  nes: ['nintendo entertainment'],
  vw: ['volkswagen'],
  'creator expert': ['icons', 'modular buildings', 'botanicals'],
  icons: ['creator expert', 'modular buildings', 'botanicals'],
  'botanical collection': ['botanicals'],
  cuusoo: ['ideas'],
  1: ['i'],
  2: ['ii'],
  3: ['iii'],
  4: ['iv'],
  5: ['v'],
};

/** The phrases of each alias that occurs in `terms` and includes `term`. */
export function listAliasPhrases(term: string, terms: string[]): string[] {
  const query = ` ${terms.join(' ')} `;
  return Object.entries(PHRASES_BY_ALIAS)
    .filter(([alias]) => query.includes(` ${alias} `) && alias.split(' ').includes(term))
    .flatMap(([, phrases]) => phrases);
}
