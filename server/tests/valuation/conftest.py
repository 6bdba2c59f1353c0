import pytest

from tests.valuation.factories import simulate_market, value_frames


@pytest.fixture(scope="package")
def market_valuations():
    """The sets of the default simulated market, joined with their valuations."""
    sets, observations = simulate_market()
    return sets.join(value_frames(sets, observations), on="set_number", maintain_order="left")
