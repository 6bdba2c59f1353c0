import type { ImportSite } from '@/domain/collection/importSite';

import { type Layout, SPREADSHEET_LAYOUT } from './layouts';
import { normalizeLabel } from './text';

/** The normalized headings that each source writes by itself, beyond those of its layouts. */
const STANDARD_HEADINGS: Record<ImportSite, string> = {
  brickset: `
    setid collectionid theme themegroup subtheme category year yearfrom minifigs minifignumbers
    pieces ukprice usprice caprice euprice rrp usretailprice ukretailprice caretailprice
    deretailprice usdateadded usdateremoved ean upc usitemnumber euitemnumber newvalue usedvalue
    valuenew valueused bricklinksoldpricenew bricklinksoldpriceused image imageurl imagefilename
    ownedby wantedby owncount wantcount rating width height depth weight modeldimension1
    modeldimension2 modeldimension3 priority wantedpriority launchdate exitdate packagingtype
    availability agemin agemax instructionscount additionalimagecount released designers
    minifigcategory ownedinsets qtyowned`,
  bricklink: `
    lotid invid color colorid colorname category categoryid categoryname itemtypename description
    extendeddescription extended bulk sale url image tierqty1 tierqty2 tierqty3 tierprice1
    tierprice2 tierprice3 tq1 tq2 tq3 tp1 tp2 tp3 reservedfor stockroom stockroomid retain
    superlotid superlotqty weight itemweight dateadded datelastsold notify wantedlistid wantedshow
    status batch batchdate orderitemid orderbatch total seller buyer store storename location
    shipping insurance addchrg1 addchrg2 credit couponcredit tax ordertotal basegrandtotal
    totallots totalitems orderstatuschanged pmtmethod pmtin trackingno ordershipping orderinsurance
    orderaddchrg1 orderaddchrg2 ordercredit ordercreditcoupon ordersalestax ordervat orderlots
    orderitems ordertrackno paycurrencycode paymenttype vatcharges`,
  rebrickable: 'includesspares inventoryver inventoryid',
  brickeconomy: 'theme subtheme year pieces minifigs value growth',
  spreadsheet: 'theme year pieces currentvalue valueasof valuesource profit',
};

export function isStandardHeading(heading: string, layout: Layout): boolean {
  if (layout === SPREADSHEET_LAYOUT) return false;
  return STANDARD_HEADINGS[layout.site].trim().split(/\s+/).includes(normalizeLabel(heading));
}
