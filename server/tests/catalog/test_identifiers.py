import pytest

from studbook.catalog.identifiers import add_set_variant, normalize_barcode, normalize_set_number

SET_NUMBER_FORMS = [
    ("75192-1", "75192"),
    ("620-3", "620-3"),
    ("71045-11", "71045-11"),
    ("PUPPY-HOUSE-1", "PUPPY-HOUSE"),
    ("M20-2553-1", "M20-2553-1"),
]


@pytest.mark.parametrize(("full_number", "set_number"), SET_NUMBER_FORMS)
def test_normalization_drops_an_unambiguous_variant_one(full_number, set_number):
    assert normalize_set_number(full_number) == set_number


@pytest.mark.parametrize(("full_number", "set_number"), SET_NUMBER_FORMS)
def test_adding_the_variant_reverses_normalization(full_number, set_number):
    assert add_set_variant(set_number) == full_number


@pytest.mark.parametrize("code", ["673419267656", "0673419267656", "00673419267656"])
def test_every_form_of_a_barcode_becomes_13_digits(code):
    assert normalize_barcode(code) == "0673419267656"


@pytest.mark.parametrize("code", ["", "75192", "6.73419E+11", "10673419267656"])
def test_other_text_is_not_a_barcode(code):
    assert normalize_barcode(code) is None
