"""The attribution that the terms of each source require."""

from studbook.credits.schemas import SourceCredit
from studbook.prices.schemas import PriceSource

REBRICKABLE_CREDIT = SourceCredit(
    name="Rebrickable",
    notice="Sets, minifigures and their photos come from Rebrickable.",
    url="https://rebrickable.com",
    is_simulated=False,
)
BRICKSET_CREDIT = SourceCredit(
    name="Brickset",
    notice="Retail prices, release dates, barcodes and demand figures come from Brickset.",
    url="https://brickset.com",
    is_simulated=False,
)
ECB_CREDIT = SourceCredit(
    name="European Central Bank",
    notice=(
        "Exchange rates are calculated from the ECB's euro reference rates, which are available "
        "free of charge on its website. They are for information only."
    ),
    url="https://www.ecb.europa.eu",
    is_simulated=False,
)
BAG_CODES_CREDIT = SourceCredit(
    name="lego-scanner",
    notice="Blind bag codes come from lego-scanner by Oleksii Vasyliev, under the MIT License.",
    url="https://github.com/le0pard/lego-scanner",
    is_simulated=False,
)
MARKET_CREDITS = {
    PriceSource.MARKET_A: SourceCredit(
        name="BrickLink",
        # BrickLink's terms prescribe this wording.
        notice=(
            "The term 'Bricklink' is a trademark of Bricklink, Inc. This application uses the "
            "Bricklink API but is not endorsed or certified by Bricklink, Inc."
        ),
        url="https://www.bricklink.com",
        is_simulated=False,
    ),
    PriceSource.MARKET_B: SourceCredit(
        name="Brick Owl",
        notice="Includes prices from Brick Owl.",
        url="https://www.brickowl.com",
        is_simulated=False,
    ),
    PriceSource.AUCTIONS: SourceCredit(
        name="eBay",
        notice="Includes prices from eBay.",
        url="https://www.ebay.com",
        is_simulated=False,
    ),
}
