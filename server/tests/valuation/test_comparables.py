from tests.factories import build_observation
from tests.valuation.factories import build_set_row, value_catalog


def find_comparables(traded_sets, untraded_sets=()):
    """Returns the comparables of set 1000."""
    observations = [build_observation(0, 100, ref_id=row["set_number"]) for row in traded_sets]
    return value_catalog([*traded_sets, *untraded_sets], observations)["1000"]["comparables"]


def build_sized_sets(piece_counts, **fields):
    """Each set's number is its piece count."""
    return [build_set_row(str(pieces), pieces=pieces, **fields) for pieces in piece_counts]


def test_comparables_are_the_three_nearest_other_sets():
    sets = build_sized_sets([100, 700, 1000, 1100, 2000, 5000])

    assert find_comparables(sets) == ["1100", "700", "2000"]


def test_set_without_a_piece_count_is_sized_by_its_retail_price():
    polybags = build_sized_sets([5, 6, 7], retail_price=5.0)
    sets = polybags + build_sized_sets([900, 800, 700], retail_price=100.0)

    comparables = find_comparables(sets, [build_set_row(pieces=0, retail_price=100.0)])

    assert comparables == ["900", "800", "700"]


def test_same_theme_outranks_similar_size():
    sets = build_sized_sets([1000, 300, 200, 100]) + build_sized_sets([1001], theme="Technic")

    assert find_comparables(sets) == ["300", "200", "100"]


def test_same_subtheme_outranks_similar_size():
    sets = build_sized_sets([1000, 300, 200, 100], subtheme="Trains") + build_sized_sets([1001])

    assert find_comparables(sets) == ["300", "200", "100"]


def test_small_theme_takes_comparables_from_other_themes():
    sets = build_sized_sets([1000], theme="Zelda") + build_sized_sets([900, 800, 700, 600])

    assert find_comparables(sets) == ["900", "800", "700"]


def test_set_on_sale_is_not_a_comparable():
    sets = build_sized_sets([1000, 100]) + build_sized_sets([1001], year=2025)

    assert find_comparables(sets) == ["100"]


def test_untraded_set_is_not_a_comparable():
    comparables = find_comparables(build_sized_sets([100]), build_sized_sets([1000, 1001]))

    assert comparables == ["100"]
