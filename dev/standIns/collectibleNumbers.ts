/** Stands in for the catalog's `bricklinkNumber` in `import:parse`, which runs without a catalog. */
import { normalizeSetNumber } from '@/domain/catalog/catalog';
import { getUnpaddedId } from '@/features/import/plan/matching';

/** BrickLink's prefix, the series number and the variant of the complete series. */
const SERIES = `
  col01:8683:17 col02:8684:17 col03:8803:17 col04:8804:17 col05:8805:17 col06:8827:17
  col07:8831:17 col08:8833:17 coltgb:8909:17 coluni1:41775:13 col09:71000:17 col10:71001:17
  col11:71002:17 coltlm:71004:17 colsim:71005:17 col12:71007:17 col13:71008:17 colsim2:71009:17
  col14:71010:17 col15:71011:17 coldis:71012:19 col16:71013:17 coldfb:71014:17 coltlbm:71017:21
  col17:71018:17 coltlnm:71019:21 coltlbm2:71020:21 col18:71021:18 colhp:71022:23 coltlm2:71023:21
  coldis2:71024:19 col19:71025:17 colsh:71026:17 col20:71027:17 colhp2:71028:17 col21:71029:13
  collt:71030:13 colmar:71031:13 col22:71032:13 coltm:71033:13 col23:71034:13 col24:71037:13
  coldis100:71038:19 colmar2:71039:13 col25:71045:13 col26:71046:13 coldnd:71047:13 col27:71048:13
  colf1rc:71049:13 colspi:71050:13 col28:71051:13 col29:71052:13`
  .trim()
  .split(/\s+/)
  .map((series) => series.split(':'));

/** Returns null for a series' multipack, which the catalog numbers in its own way. */
export function translateBricklinkNumber(number: string): string | null {
  const [prefix, variant = '1'] = getUnpaddedId(number).split('-');
  // Mr. Gold is the one minifigure whose position differs between the two catalogs.
  if (prefix === 'col10' && variant === '17') return '71001-19';

  for (const [bricklinkPrefix = '', seriesNumber, completeVariant] of SERIES) {
    if (prefix === getUnpaddedId(bricklinkPrefix))
      return normalizeSetNumber(`${seriesNumber}-${variant}`);
    if (prefix !== seriesNumber) continue;
    if (variant === '1') return `${seriesNumber}-0`;
    return variant === '2' ? `${seriesNumber}-${completeVariant}` : null;
  }
  return number;
}
