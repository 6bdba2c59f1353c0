/**
 * The terms that headings are made of, in English, German, Dutch, French, Spanish, Italian,
 * Portuguese, Polish and the Nordic languages. A stem without `\b` also matches inside a compound
 * word such as `Kaufpreis`. The patterns match the output of `foldText`.
 */
import { findCurrencyText } from '../readers/amounts';
import { foldText, joinPatterns } from '../readers/text';

const TERM_PATTERNS = {
  set: /\bsets?\b|^set|set$|lego|item|artikel|article|art.culo|catalog|\bs[aæ\uFFFD]tt?\b|zestaw|minifig/,
  identifier: /\bn[or]?\b|nr\b|n.mer|num|nro\b|#|\bid\b|\bc.d(e|igo|ice)\b|\br.f|\bsku\b/,
  name: /name\b|title|titel|descri[pz]|d.signation|bezeichnung|beschreibung|naam|omschrijving|\bnom(bre|e)?\b|na[mv]n|nimi|nazwa/,
  variant: /^(number )?variant$/,
  type: /\b(type?|kind|art|soort|tipo)\b/,
  quantity: joinPatterns(
    /\bqt[ye\uFFFDad]?\b|\bq t.\b|quantit|quantidade|how many|copies|^(count|units|amount|stock)$/,
    /in stock|on hand|^(n[or]|number|#) of sets$|anzahl|\banz\b|menge|^st.{1,2}ck(zahl)?$|\bstk\b/,
    /bestand|aantal|^stuks$|^nb$|^nombre$|e[xjs]empla|cantidad|\bcant\b|unidades|\buds\b|\bcopie\b/,
    /antall?\b|m..r.$|\bkpl\b|ilo..$|sztuk/,
  ),
  purchase: joinPatterns(
    /paid|bought|purchas|\bbuy|\bcost[eo]?\b|spent|acqui|adqui|invest|ordered|\bgot\b|\bek\b/,
    /(final|discounted) price/,
    /(?<!ver)kauf|be?zahlt|gezahlt|erworben|anschaff|^kosten$|aankoop|aanschaf|inkoop|gekocht|betaald/,
    /achat|achet|\bpay.\b|\bco.t\b|compra|pagad|\bpago\b|pagato|\bspes[ao]\b|betal|kostnad|kostpris/,
    /\b(in[dn]?)?kj?[oø\uFFFD][pb]|\bost[oe]|makset|zakup/,
  ),
  sale: joinPatterns(
    /\bsold|\bsales?\b|\bsell(ing)?\b|proceeds|verkauf|\bvk\b|erl.s|verkocht|verkoop|opbrengst/,
    /\b(re)?ven(te|du|ta|did|da|dit)|\bs.l[dt]\b|s.lj|solgt|salg|\bmyy|sprzeda/,
  ),
  price:
    /price|amount|preis|betrag|prijs|bedrag|prix|montant|precio|importe|prezzo|pre.o|pris|hinta|cena/,
  fees: /\bfees?\b|commission|geb.{1,2}hr|provision|\bfrais\b|comisi|avgift|gebyr|verkoopkosten|selling costs/,
  value: /valu[ea]|worth|wert|waarde|valeur|estimation|valor|v.rd[ei]|arvo|warto/,
  personal:
    /\b(my|own|your|personal|custom|manual|insur\w+|mein\w*|eigen\w*|mijn|ma|mon|mi[on]?|propio|egen)\b|versicher/,
  target: /target|\bmax|budget|wunschpreis|zielpreis|objetivo|cible/,
  currency: /currency|\bccy\b|w.{1,2}hrung|valuta|valuutta|devise|moneda|divisa|moeda|waluta/,
  date: /\bdat[aeo]\b|dat(um|o)\b|fecha|\bwhen\b|\bwann\b|p.iv.|pvm/,
  condition: joinPatterns(
    /condi[tcz]|\bcond\b|zustand|\bstaat\b|^.tat\b|skick|tilstand|^stand?$|kunto|new used/,
    /\bstat[eo]\b|estado/,
  ),
  status: /statu[st]\b|ownership|\btila\b/,
  owned: joinPatterns(
    /\bown(ed)?\b|^(i )?have( it)?$|^got( it)?$|in collection|besitz|^vorhanden|bezit|poss.d|tengo/,
    /^(.ger|bought|purchased|acquired|collected|gekauft|gekocht|achet.|comprado)$/,
  ),
  newCopies:
    /^(new|neu|nieuw|neuf)$|^(?=.*(qty|quantity|count|copies|#)).*\b(new|sealed|[mn]is?b)\b/,
  usedCopies:
    /^(used|gebraucht|gebruikt|occasion)$|^(?=.*(qty|quantity|count|copies|#)).*\b(used|open(ed)?|built)\b/,
  wish: /\bwant|^need(ed)?$|^to buy$|wish|wunsch|gesucht|\bwens|verlang|gezocht|souhait|dese[oa]|quiero|desider|^.nsk/,
  location: joinPatterns(
    /locat|^where( is it)?$|stor(age|ed)|kept|shelf|room|^(place|bin|(bin|box) (no|number|#))$|lager|standort/,
    /^(ort|wo|regal|raum|waar|plek|ou|lieu|d.nde|lugar|dove|var|hvor)$|plaats|opslag|emplacement/,
    /rangement|stockage|ubica|posizione|luogo|locali[sz]|\bplats|pla(c|ss)ering|f.rvar|sijainti|miejsce/,
  ),
  notes: joinPatterns(
    /\bnot[ae]s?\b|comment|remark|memo|notiz|bemerk|anmerk|komment|opmerking|notitie|remarque/,
    /comentario|observa|anteckn|\bnot(at)?er\b|\bnotat\b|merknad|bem.rk|huom|uwagi/,
  ),
  perCopy: joinPatterns(
    /\beach\b|\bea\b|\bunit\w*|\b(per|pro|je|par|por|pr) (set|copy|item|unit\w*|unidad|st\S*)/,
    /st.{1,2}ck|\bstk?\b|einzel|stuks?|\bcad(auno)?\b/,
  ),
  total: /tota+l\w*|gesamt|\bsum(me|ma)?\b|i alt|yhteens./,
  /** Facts about the product or the market, and results of formulas. None describes a purchase. */
  reference: joinPatterns(
    /rrp|msrp|\bsrp\b|retail|\blist(ed|ing)?\b|asking|market|current|\bnow\b|today|replacement|resale/,
    /expected|potential|estimated|\best\b|profit|gain|loss|margin|\broi\b|%|sav(ed|ing)|discount(?!ed price)/,
    /releas|launch|retir|\beol\b|updated|checked|uvp|liste[n]?pr|neupreis|markt|aktuel|gewinn|rabatt/,
    /erschein|advies|nieuwprijs|winkelprijs|huidig|winst|conseill|public|actuel|\bcote\b|sortie|pvp/,
    /oficial|\w actual|mercado|listino|attuale|mercato|nypris|\brek\b|\bve[ij]l|marknad|marked|nuv.r/,
    /\b(avg|average|median|last|recent|bl)\b.*\bs(old|ale|ell)|\bs(old|ales?)\b.*\b(avg|average|comps?)\b/,
    /brick ?(link|economy).*\b(cost|sold|sale)|cost (new|used|to )|\bto buy\b.|for sale/,
  ),
  /** Costs beside the price, unless the heading says that the price includes them. */
  surcharge:
    /^(?!.*\b(in[ck]l?\w*|with|plus)\b).*(shipping|postage|\btax\b|\bvat\b|versand|porto|verzend|\bport\b|env.o|spedizion|fra[kg]t)/,
  /** What a set contains. */
  contents:
    /pi.ces?\b|\bpcs\b|\bparts?\b|bricks?\b|\bppp\b|teile?\b|steine|steentjes|stenen|onderdel|piezas?|pezz[io]|bitar|\bdel(ar|er?)\b|brikker|klodser|figs|figur/,
  packaging: /\bbox\b|instruction|karton|verpack|anleitung|\bdoos|bo.te|caja|scatola/,
  year: /year|jahr|jaar|ann.e|^a.o\b|\banno\b|^.r$|vuosi|\brok\b/,
  otherCode: /\bean\b|\bupc\b|barcode|order|invoice|bestell|\bzip\b|postcode|\bplz\b/,
  vendor: /\b(from|store|shop|seller|bei|bij|chez)\b/,
};

export type Term = keyof typeof TERM_PATTERNS;

// `Object.keys` is typed as `string[]`, but `TERM_PATTERNS` has exactly these keys.
const TERMS = Object.keys(TERM_PATTERNS) as Term[];

export function listTerms(heading: string): Term[] {
  const words = foldHeading(heading);
  return TERMS.filter((term) => TERM_PATTERNS[term].test(words));
}

/** True if `heading` has nothing beyond a currency and `terms`, as "Unit price (€)" has. */
export function consistsOfTerms(heading: string, terms: Term[]): boolean {
  const remainder = terms.reduce(
    (words, term) => words.replace(TERM_PATTERNS[term], ''),
    foldHeading(heading),
  );
  return /^\s*(in?|en)?\s*$/.test(remainder);
}

function foldHeading(heading: string): string {
  const spacedHeading = heading.replace(/([a-z])([A-Z])/g, '$1 $2');
  return foldText(spacedHeading.replace(findCurrencyText(spacedHeading), ' '));
}
