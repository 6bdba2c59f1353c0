/** SQL expressions for the words of a `catalog_items` row, which a query names `alias`. */
import { CODE_MARKER } from '@/domain/search/searchText';

/** The stored text, the year, the barcodes and the bag codes; NULL for a missing row. */
export function selectSearchText(alias: string): string {
  return `${alias}.search_text || concat_ws(' ', ${alias}.year,
    (SELECT group_concat('${CODE_MARKER}' || barcode, ' ') FROM set_barcodes
     WHERE set_barcodes.set_number = ${alias}.ref_id),
    (SELECT group_concat('${CODE_MARKER}' || code, ' ') FROM bag_codes
     WHERE (bag_codes.set_number = ${alias}.ref_id OR bag_codes.fig_id = ${alias}.ref_id)
       AND NOT bag_codes.is_withdrawn))`;
}

/** Adds to a minifigure's search text that of every set that contains it. */
export function selectExtendedSearchText(alias: string): string {
  return `concat(${selectSearchText(alias)}, (
    SELECT group_concat(${selectSearchText('sets')}, '')
    FROM set_minifigs CROSS JOIN catalog_items AS sets
    ON sets.kind = 'set' AND sets.ref_id = set_minifigs.set_number
    WHERE set_minifigs.fig_id = ${alias}.ref_id))`;
}
