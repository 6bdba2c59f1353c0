/**
 * The words that collectors put in cells, in English, German, Dutch, French, Spanish, Italian and
 * the Nordic languages. Each pattern matches a whole cell, folded and without its spaces.
 */
import { CONDITIONS, type ItemSource } from '@/domain/collection/ownedItem';

import { foldText, joinPatterns } from './text';

export const ROW_STATUSES = ['owned', 'wanted', 'sold'] as const;
export type RowStatus = (typeof ROW_STATUSES)[number];

/** One column often mixes conditions and statuses: "Sealed", "Built", "Sold". */
export const WORD_MEANINGS = [...CONDITIONS, ...ROW_STATUSES, 'skipped'] as const;
export type WordMeaning = (typeof WORD_MEANINGS)[number];

function matchWhole(...lines: RegExp[]): RegExp {
  return new RegExp(`^(?:${joinPatterns(...lines).source})$`);
}

/** The short forms are BrickLink's condition and sub-condition codes, joined. */
const MEANING_PATTERNS: [WordMeaning, RegExp][] = [
  [
    'incomplete',
    joinPatterns(
      /^[nu][ib]$|incomple|^missing\d*(part|piece|minifig|fig)|^(parts?|pieces?)missing/,
      /unvollst|nichtkomplett|nietcompleet|onvolledig|(in|u)komplet|ofullst|ufuldst/,
    ),
  ],
  [
    'sealed',
    matchWhole(
      /n[sm]?|(brand)?new|(new|factory|mint)?sealed(box|new)?|unopened|b?[mn]is?b|newinbox/,
      /(mint|new)insealedbox|newunopened|neu|(neu)?(ovp|versiegelt|unge.ffnet)/,
      /nieuw(indoos)?|(nieuw)?(geseald|gesealed|verzegeld|ongeopend)|neuf|(neuf)?scell.e?/,
      /nuevo|(nuevo)?(sellado|precintado|sinabrir)|nuovo|(nuovo)?sigillato|novo|selado|lacrado/,
      /nyt{0,2}|o.ppnad|u.[bp]net|f.rsegl(ad|et)|uusi|avaamaton|nowy/,
    ),
  ],
  [
    'opened',
    matchWhole(
      /nc|newcomplete|(used)?(as|like)new|(new|box)?open(ed)?(box|unbuilt)?|ge.ffnet|offen/,
      /wieneu|neuwertig|geopend|zgan|ouverte?|commeneuf|abierto|comonuevo|aperto|comenuovo/,
      /aberto|.ppnad|.[bp]net|avattu/,
    ),
  ],
  [
    'built',
    matchWhole(
      /u[csm]?|used(complete|sealed|built)?|built|(dis)?assembled|displayed|ondisplay|preowned/,
      /secondhand|gebraucht|(auf)?gebaut|zerlegt|gebruikt|(op)?gebouwd|tweedehands|d?occasion/,
      /mont.e?|construit|usado|montado|usato|montato|begagnad|byggd|bru[gk]t|bygget|samlet/,
      /k.ytetty|koottu|u.ywany/,
    ),
  ],
  [
    'owned',
    matchWhole(
      /i?(own|have)(it)?|owned|got|bought|purchased|keep(ing)?|hold(ing)?|(in)?stock|(un|not)sold/,
      /backlog|tobuild|building|inprogress/,
      /onorder|(pre)?ordered|received|instorage|stored|bestellt|nichtverkauft|zuverkaufen|tekoop/,
      /(in)?collection|inventory|forsale|listed|(im)?(besitz|bestand)|vorhanden|habeich|gekauft/,
      /sammlung|(auf|p.|i)lager|(in)?bezit|gekocht|collectie|poss.d.e?|enstock|achet.e?|(lo)?tengo/,
      /comprado|colecci.n|posseduto|(in)?collezione|.ger|.gd|e[ij]e[rt]|har|samling|omistan/,
    ),
  ],
  [
    'wanted',
    matchWhole(
      /i?want(ed|s|it)?(list)?|wish(ed|es|list|listed)?|tobuy|wunsch(liste|zettel)?|gew.nscht/,
      /gesucht|suche|(wens|verlang)lijst(je)?|gewenst|gezocht|souhait.?|recherch.|listedesouhaits/,
      /(lo)?quiero|deseado|(listade)?deseos|desiderato|(lista)?(dei)?desideri|cerco/,
      /.nsk(as|ad|e[rst]?|elist[ae])|toivelista/,
    ),
  ],
  [
    'sold',
    matchWhole(
      /sold(\d+|(on|to|for|via).+)?|sales|verkauft|verk.ufe|verkocht|vendue?s?|ventes|vendid[oa]s?/,
      /ventas|vendut[oia]|vendite|s.l[dt]a?|solgte?|myyty|sprzedany/,
    ),
  ],
];

const SOURCE_PATTERNS: [ItemSource, RegExp][] = [
  ['purchase', matchWhole(/purchased?|bought/)],
  ['trade', matchWhole(/traded?/)],
  ['collectiblePull', matchWhole(/collectiblepull|blindbag/)],
  ['set', matchWhole(/(froma)?set/)],
];

const YES_PATTERN = matchWhole(
  /[xyj1✓✔✅☑]\uFE0F?|yes|true|ja|wahr|waar|oui|vrai|s[i\uFFFD]m?|verdadero|vero|san[dnt]|kyll./,
);
const NO_PATTERN = matchWhole(
  /[n0✗✘❌☐]?|no|na|notyet|false|nein|falsch|nee|onwaar|non|faux|falso|ne[ij]|ei/,
);
const GIFT_PATTERN = matchWhole(
  /(birthday|christmas|xmas)?(gift(ed)?|present)|free|gwp|giftwithpurchase/,
  /geschenkt?|gratis|cadeau|kado|gratuit|offert|regalo|gave|g.va|lahja/,
);

/** The words of a title that say nothing about its status. */
const TITLE_FILLER_PATTERN =
  /\b(lego|sets?|minifig(ure)?s?|items|my|meine|mijn|ma|mes|mis?|mina?|\d+)\b/g;

/** "Christmas wishlist", but not "Collection and wishlist". */
const WISHLIST_TITLE_PATTERN = /^(?!.*\b(and|collection|inventory|owned)\b).*wish ?list$/;

export function getWordKey(text: string): string {
  return foldText(text).replaceAll(' ', '');
}

export function parseWordMeaning(text: string): WordMeaning | undefined {
  const key = getWordKey(text);
  return MEANING_PATTERNS.find(([, pattern]) => pattern.test(key))?.[0];
}

/** The status that a sheet name or a title, such as "My LEGO wishlist", gives the rows under it. */
export function parseTitleStatus(title: string): RowStatus | undefined {
  if (WISHLIST_TITLE_PATTERN.test(foldText(title))) return 'wanted';
  // Google Sheets names a download `<workbook> - <sheet>`.
  const lastPart = title.split(' - ').at(-1) ?? '';
  const meanings = [title, lastPart].map((text) =>
    parseWordMeaning(foldText(text).replace(TITLE_FILLER_PATTERN, '')),
  );
  return ROW_STATUSES.find((status) => meanings.includes(status));
}

export function parseItemSource(text: string): ItemSource | undefined {
  const key = getWordKey(text);
  return SOURCE_PATTERNS.find(([, pattern]) => pattern.test(key))?.[0];
}

export function isYesWord(text?: string): boolean {
  return text !== undefined && YES_PATTERN.test(getWordKey(text));
}

export function isNoWord(text: string): boolean {
  return NO_PATTERN.test(getWordKey(text));
}

export function isGiftWord(text: string): boolean {
  return GIFT_PATTERN.test(getWordKey(text));
}
