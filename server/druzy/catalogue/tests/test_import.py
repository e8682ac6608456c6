from uuid import uuid4

import pytest

from druzy.catalogue.tests.transfers import import_csv, preview_csv
from druzy.collection.tests.factories import CategoryFactory, CollectionItemFactory
from druzy.guide.tests.factories import CrystalFactory


def list_values(user, field_name):
    return list(user.items.order_by("catalogue_number").values_list(field_name, flat=True))


@pytest.mark.parametrize(
    ("text", "expected_values"),
    [
        pytest.param(
            "\ufeffMy stones\n\nNAME;COST\r\n;\r\nGeode;4,50", {"price": "4.50"}, id="Excel"
        ),
        pytest.param(
            "Name,Date\nA,01/02/2024\nB,25/02/2024", {"acquiredOn": "2024-02-01"}, id="day first"
        ),
        pytest.param(
            "Name,Date\nA,01/02/2024\nB,02/25/2024", {"acquiredOn": "2024-01-02"}, id="month first"
        ),
        pytest.param("Name;Weight\nA;1.234\nB;2,5", {"weightGrams": "1234.000"}, id="comma"),
        pytest.param("Name;Weight\nA;1.234\nB;2.5", {"weightGrams": "1.234"}, id="point"),
        pytest.param("Name,Weight (ct)\nA,10", {"weightGrams": "2.000"}, id="unit in header"),
        pytest.param("Name,Weight,Unit\nA,2,kg", {"weightGrams": "2000.000"}, id="unit column"),
        pytest.param("Name,Price (£)\nA,5", {"currency": "GBP"}, id="currency in header"),
        pytest.param("Name,Price,Currency\nA,$5,cad", {"currency": "CAD"}, id="currency column"),
        pytest.param(
            "Name,Price,Currency (NOK)\nA,5,kr", {"currency": "NOK"}, id="code in currency header"
        ),
        pytest.param("Mineral\nKryptonite", {"customCrystalName": "Kryptonite"}, id="not in guide"),
        pytest.param("No.,Name\nQ-7,A", {"notes": "No.: Q-7"}, id="number with letters"),
        pytest.param("ID,Name\n20240325,A", {"notes": "ID: 20240325"}, id="long number"),
    ],
)
def test_first_row_is_read(collector_client, text, expected_values):
    item = preview_csv(collector_client, text)["rows"][0]["item"]

    assert item.items() >= expected_values.items()


@pytest.mark.parametrize("text", ["Mineral\nPYRITE", "Mineral\nfool's gold", "Name\nPyrite"])
def test_crystal_is_matched_by_name_or_alias(collector, collector_client, text):
    pyrite = CrystalFactory(name="Pyrite", aliases=["Fool's gold"])

    import_csv(collector_client, text)

    assert collector.items.get().crystal == pyrite


def test_dry_run_writes_nothing(collector, collector_client):
    report = preview_csv(collector_client, "Name,Category\nGeode,Quartz")

    assert (report["newCount"], collector.items.count(), collector.categories.count()) == (1, 0, 0)


def test_mapping_can_send_several_columns_to_notes(collector, collector_client):
    column_fields = ["custom_name", "notes", "notes"]

    import_csv(collector_client, "Stein,Notes,Size\nA,Chipped,4 cm", columnFields=column_fields)

    assert collector.items.get().notes == "Chipped\nSize: 4 cm"


@pytest.mark.parametrize("column_fields", [["crystal"], ["crystal", "crystal"], ["crystal", "x"]])
def test_invalid_mapping_is_refused(collector_client, column_fields):
    assert import_csv(collector_client, "A,B\n1,2", columnFields=column_fields).status_code == 400


@pytest.mark.parametrize("row", ["B,soon", ",2024-01-01", "B" * 101, "B,2024-01-01,extra"])
def test_invalid_row_stops_whole_import(collector, collector_client, row):
    response = import_csv(collector_client, f"Name,Date\nA,2024-01-01\n{row}")

    assert response.json()["message"].startswith("Nothing was imported. Row 3: ")
    assert not collector.items.exists()


def test_ambiguous_date_message_names_row_value_and_fix(collector_client):
    response = import_csv(collector_client, "Name,Date\nA,01/02/2024")

    assert response.json()["fields"]["file"] == [
        "Row 2: Date “01/02/2024” is ambiguous: 1 February or 2 January? "
        "Choose whether the day or the month comes first, or write the date as 2024-02-01."
    ]


@pytest.mark.parametrize("other_rows", ["B,25/02/2024\nC,02/25/2024", "B,25 Feb 2024"])
def test_inconclusive_column_leaves_date_ambiguous(collector_client, other_rows):
    assert preview_csv(collector_client, f"Name,Date\nA,01/02/2024\n{other_rows}")["needsDateOrder"]


def test_date_order_resolves_ambiguous_date(collector_client):
    report = preview_csv(collector_client, "Name,Date\nA,01/02/2024", dateOrder="month_first")

    assert report["rows"][0]["item"]["acquiredOn"] == "2024-01-02"


def test_decimal_mark_resolves_ambiguous_price(collector_client):
    report = preview_csv(collector_client, "Name,Price\nA,1.234", decimalMark="comma")

    assert report["rows"][0]["item"]["price"] == "1234.00"


def test_symbol_that_contradicts_currency_column_is_an_error(collector_client):
    assert preview_csv(collector_client, "Name,Price,Currency\nA,$5,GBP")["invalidCount"] == 1


def test_total_row_is_not_imported(collector_client):
    assert preview_csv(collector_client, "Name,Price\nA,1\nB,2\nTotal,3")["newCount"] == 2


def test_categories_are_matched_ignoring_case(collector, collector_client):
    CategoryFactory(user=collector, name="Quartz")

    import_csv(collector_client, "Name,Category\nA,QUARTZ\nB,Altar\nC,altar")

    assert list_values(collector, "category__name") == ["Quartz", "Altar", "Altar"]


def test_taken_catalogue_numbers_are_replaced(collector, collector_client):
    collector_client.post("/items", {"customName": "First"})

    import_csv(collector_client, "No.,Name\n1,A\n7,B\n7,C")

    assert list_values(collector, "catalogue_number") == [1, 7, 8, 9]


def test_numbering_continues_after_imported_numbers(collector_client):
    import_csv(collector_client, "No.,Name\n40,A")

    assert collector_client.post("/items", {"customName": "B"}).json()["catalogueNumber"] == 41


def test_exported_row_keeps_long_catalogue_number(collector, collector_client):
    import_csv(collector_client, f"Catalogue number,Druzy ID\n20240325,{uuid4()}")

    assert collector.items.get().catalogue_number == 20240325


def test_dry_run_reports_remaining_capacity(collector, collector_client):
    CollectionItemFactory(user=collector)

    assert preview_csv(collector_client, "Name" + "\nA" * 30)["remainingCapacity"] == 24


@pytest.mark.parametrize(
    ("row_count", "expected_status", "expected_count"), [(25, 200, 25), (26, 402, 0)]
)
def test_free_plan_limits_import(
    collector, collector_client, row_count, expected_status, expected_count
):
    response = import_csv(collector_client, "No.,Name" + "\n1,A" * row_count)

    assert (response.status_code, collector.items.count()) == (expected_status, expected_count)


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        pytest.param("Name\nCafé".encode("cp1252"), "CSV UTF-8", id="encoding"),
        pytest.param("", "empty", id="empty"),
        pytest.param("Name,Price\n", "no rows", id="header only"),
        pytest.param("Name" + "\nA" * 10_001, "10,000 rows", id="too many rows"),
        pytest.param("A" * (5 * 1024 * 1024 + 1), "5 MB", id="too large"),
    ],
)
def test_unusable_file_names_cause(collector_client, content, expected_message):
    assert expected_message in import_csv(collector_client, content).json()["message"]
