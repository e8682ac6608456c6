from functools import partial

import pytest

from druzy.accounts.tests.clients import create_client
from druzy.catalogue.tests.transfers import download_csv, import_csv
from druzy.collection.tests.factories import CollectionItemFactory
from druzy.core.tests.concurrency import run_concurrently

HEADER = "Name,Date,Price,Size\n"
ROW = "Agate,2024-03-25,4.50,3 cm\n"


def test_identical_rows_are_separate_items(collector, collector_client):
    import_csv(collector_client, HEADER + ROW * 2)

    assert collector.items.count() == 2


@pytest.mark.parametrize(
    ("text", "options"),
    [
        pytest.param(HEADER + ROW, {}, id="same file"),
        pytest.param("\ufeffPRICE;NAME;DATE\r\n4,5;Agate;25.03.2024", {}, id="saved again"),
        pytest.param(HEADER + ROW, {"columnFields": ["crystal", *["notes"] * 3]}, id="new mapping"),
    ],
)
def test_repeated_import_adds_nothing(collector_client, text, options):
    import_csv(collector_client, HEADER + ROW)

    assert import_csv(collector_client, text, **options).json()["newCount"] == 0


def test_longer_file_adds_only_its_extra_rows(collector_client):
    import_csv(collector_client, HEADER + ROW * 2)

    assert import_csv(collector_client, HEADER + ROW * 3).json()["newCount"] == 1


def test_edited_item_is_still_recognised(collector, collector_client):
    import_csv(collector_client, HEADER + ROW)
    collector.items.update(custom_name="Renamed")

    assert import_csv(collector_client, HEADER + ROW).json()["newCount"] == 0


def test_deleted_item_can_be_imported_again(collector, collector_client):
    import_csv(collector_client, HEADER + ROW)
    collector_client.delete(f"/items/{collector.items.get().id}")

    assert import_csv(collector_client, HEADER + ROW).json()["newCount"] == 1


def test_own_export_adds_nothing(collector, collector_client):
    CollectionItemFactory(user=collector)

    assert import_csv(collector_client, download_csv(collector_client)).json()["newCount"] == 0


def test_another_users_export_is_added_once(collector, collector_client, editor, editor_client):
    CollectionItemFactory(user=editor)
    content = download_csv(editor_client)

    import_csv(collector_client, content)
    import_csv(collector_client, content)

    assert collector.items.count() == 1


@pytest.mark.django_db(transaction=True)
def test_simultaneous_imports_add_rows_once(collector):
    requests = [partial(import_csv, create_client(collector), HEADER + ROW * 2) for _ in range(3)]

    responses = run_concurrently(requests)

    assert sorted(response.json()["newCount"] for response in responses) == [0, 0, 2]
