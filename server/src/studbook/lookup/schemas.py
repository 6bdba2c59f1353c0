from pydantic import Field

from studbook.catalog.schemas import BagCode, CatalogSet, Minifig
from studbook.prices.schemas import MinifigPrice, Valuation


class BarcodeMatch(CatalogSet):
    valuation: Valuation | None
    other_set_numbers: list[str] = Field(description="Other sets that carry the same barcode.")


class BagMatch(BagCode):
    minifig: Minifig | None
    minifig_price: MinifigPrice | None
