import pytest

from druzy.core.csv_tables import CsvError, match_columns, normalise_decimal, read_csv_table

ALIASES = {"name": ["title"], "unit_price": ["cost"]}


def read_records(content):
    table = read_csv_table(content, ALIASES)
    column_indexes = match_columns(table.headers, ALIASES)
    return [table.read_record(number, column_indexes) for number in table.rows_by_number]


@pytest.mark.parametrize(
    "text",
    [
        pytest.param('name,unit_price\nCafé,"4,5"\n', id="commas"),
        pytest.param('\ufeffname,unit_price\nCafé,"4,5"\n', id="byte order mark"),
        pytest.param("name;unit_price\r\nCafé;4,5\r\n", id="semicolons"),
        pytest.param('"name";"unit_price"\r"Café";"4,5"\r', id="quotes and carriage returns"),
        pytest.param("name\tunit_price\nCafé\t4,5", id="tabs"),
        pytest.param(" NAME ;Unit Price\n Café ;4,5", id="header case and padding"),
        pytest.param("Cost;Colour;Title\n4,5;red;Café", id="aliases and an unknown column"),
        pytest.param("\nname;unit_price\n\nCafé;4,5\n;\n", id="blank rows"),
        pytest.param("Shops, fairs, mines;\n;\nname;unit_price\nCafé;4,5", id="title row"),
        pytest.param("name;unit_price\nCafé;4,5;", id="trailing delimiter"),
    ],
)
def test_saved_form_gives_same_record(text):
    assert read_records(text.encode()) == [{"name": "Café", "unit_price": "4,5"}]


def test_rows_are_numbered_as_in_spreadsheet():
    table = read_csv_table(b'My shops\n\nname,cost\n"Two\nlines",1\nLast,2', ALIASES)

    assert list(table.rows_by_number) == [4, 5]


def test_widest_row_is_header_when_no_header_is_known():
    table = read_csv_table(b"Steine\nStein;Preis\nAchat;4,5", ALIASES)

    assert table.headers == ["Stein", "Preis"]


def test_data_row_with_more_known_headers_is_not_header():
    table = read_csv_table(b"Name,Note\nAgate,Banded\nTitle,Cost", ALIASES)

    assert table.headers == ["Name", "Note"]


@pytest.mark.parametrize("title_row", ["Title,,", "Title:,My stones,"])
def test_title_row_with_known_header_is_skipped(title_row):
    table = read_csv_table(f"{title_row}\nName,Cost,Note\nAgate,4,Banded".encode(), ALIASES)

    assert table.headers == ["Name", "Cost", "Note"]


def test_title_row_above_single_column_is_skipped():
    assert read_records(b"My stones\nName\nAgate") == [{"name": "Agate"}]


def test_field_name_outranks_alias():
    assert match_columns(["Title", "Name"], ALIASES) == {"name": 1}


def test_line_breaks_in_cell_are_unchanged():
    assert read_records(b'name\r\n"One\r\ntwo\nthree"') == [{"name": "One\r\ntwo\nthree"}]


def test_file_of_max_row_count_is_read():
    assert len(read_csv_table(b"name\nAgate\nJade", ALIASES, max_row_count=2).rows_by_number) == 2


def test_short_row_omits_missing_cells():
    assert read_records(b"name,cost\nAgate") == [{"name": "Agate"}]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ("name\nCafé".encode("cp1252"), "CSV UTF-8"),
        ("name\nAgate".encode("utf-16"), "CSV UTF-8"),
        ("name\nAgate".encode("utf-16-le"), "CSV UTF-8"),
        (b"PK\x03\x04\x14\x00", "workbook"),
        (b"\n\n", "empty"),
        (b'name,cost\n"Agate,1\nJade,2', "quotation mark"),
        (b"name,cost\nAgate,4,5", "more cells"),
    ],
)
def test_unreadable_content_names_cause(content, expected_message):
    with pytest.raises(CsvError, match=expected_message):
        read_records(content)


@pytest.mark.parametrize("text", ["-70.89", "-70,89", "\N{MINUS SIGN}70,89"])
def test_decimal_is_normalised(text):
    assert normalise_decimal(text) == "-70.89"
