import type { ApiSchemas } from '@/api/types';
import type { CurrentPrices, Minifig } from '@/domain/catalog/catalog';

export type MinifigRow = {
  kind: 'minifig';
  ref_id: string;
  name: string;
  image_url: string | null;
  is_withdrawn: number;
  bricklink_id: string | null;
  series: string | null;
  is_exclusive: number;
};

export function toMinifigRow(minifig: ApiSchemas['Minifig']): MinifigRow {
  return {
    kind: 'minifig',
    ref_id: minifig.figId,
    name: minifig.name,
    image_url: minifig.imageUrl,
    is_withdrawn: minifig.isWithdrawn ? 1 : 0,
    bricklink_id: minifig.bricklinkId,
    series: minifig.series,
    is_exclusive: minifig.exclusive ? 1 : 0,
  };
}

export function toMinifig(row: MinifigRow, prices: CurrentPrices): Minifig {
  return {
    kind: row.kind,
    refId: row.ref_id,
    name: row.name,
    imageUrl: row.image_url,
    isWithdrawn: row.is_withdrawn === 1,
    bricklinkId: row.bricklink_id,
    series: row.series,
    exclusive: row.is_exclusive === 1,
    prices,
  };
}
