from studbook.prices.outliers import mark_set_aside_prices
from studbook.prices.series import build_price_series
from tests.factories import TODAY


def build_series(observations):
    return build_price_series(mark_set_aside_prices(observations), TODAY)
