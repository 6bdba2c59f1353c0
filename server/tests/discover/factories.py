from tests.factories import store_new_prices


def store_well_traded_prices(session, prices_by_day_offset, set_number):
    store_new_prices(
        session, prices_by_day_offset, set_number, sold_count=400, weekly_sale_count=15
    )
