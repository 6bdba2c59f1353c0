import gzip

import pytest

from studbook.sources.files.csv_table import read_csv_rows
from studbook.sources.files.errors import MalformedFileError


def read_cells(content):
    rows = read_csv_rows(content, "prices.csv", ["set_number"], ["new_price"])
    return [(row.get_text("set_number"), row.get_text("new_price")) for row in rows]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"set_number,new_price\n1000,5", id="plain"),
        pytest.param(gzip.compress(b"set_number,new_price\n1000,5\n"), id="gzip"),
        pytest.param(b"\xef\xbb\xbfset_number,new_price\r\n1000,5\r\n", id="bom-crlf"),
        pytest.param(b"sep=;\nset_number;new_price\n1000;5\n", id="semicolons"),
        pytest.param(b"New Price\tSet Number\n5\t1000\n", id="tabs-and-labels"),
        pytest.param(b"Prices, May\n\nset_number,new_price\n,\n1000,5\n\n", id="title-empty-rows"),
        pytest.param(b'"set_number", "new_price",\n"1000", " 5 ",\n', id="quotes-and-padding"),
    ],
)
def test_variants_of_a_file_give_the_same_rows(content):
    assert read_cells(content) == [("1000", "5")]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "no header row with the columns set_number"),
        (b"<html>Sign in</html>", "no header row"),
        (b"set_number,cost\n1000,5\n", "none of the columns new_price"),
        (b"set_number,new_price,New Price\n1000,5,6\n", "more than one column"),
        (b"set_number,new_price\n1000,5,99\n", "line 2: expected 2 cells, found 3"),
        (b"set_number,new_price\n1000,5\n20", "line 3: expected 2 cells, found 1"),
        (b'set_number,new_price\n1000,"5\n', "line 2: unexpected end of data"),
        ("set_number,new_price\n".encode("utf-16"), "not UTF-8"),
        (gzip.compress(b"set_number,new_price\n", mtime=0)[:-9], "damaged gzip"),
    ],
)
def test_a_malformed_file_is_rejected_with_its_cause(content, expected_message):
    with pytest.raises(MalformedFileError, match=expected_message):
        read_cells(content)
