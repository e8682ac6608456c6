import io

import pytest
import zxingcpp
from PIL import Image, ImageOps
from pypdf import PdfReader

from druzy.catalogue.labels.text import fit_paragraphs
from druzy.collection.models import CollectionItem
from druzy.collection.tests.factories import CollectionItemFactory


def download_pages(client, items, **options):
    response = client.post("/items/labels", {"itemIds": [item.id for item in items], **options})
    return PdfReader(io.BytesIO(response.content)).pages


def scan_qr_code(page):
    """Paint the page's rectangles, which are the modules of its one code, and decode them."""
    image = Image.new("L", (50, 50), "white")
    for operands, operator in page.get_contents().operations:
        if operator == b"re":
            x, y, width, height = map(int, operands)
            image.paste("black", (x, y, x + width, y + height))
    upright_image = ImageOps.expand(ImageOps.flip(image), border=4, fill="white")
    return zxingcpp.read_barcode(ImageOps.scale(upright_image, 4, Image.Resampling.NEAREST)).text


def test_label_shows_number_name_and_locality(collector, collector_client):
    item = CollectionItemFactory(
        user=collector, catalogue_number=7, custom_name="Geode", locality="Artigas"
    )

    (page,) = download_pages(collector_client, [item])

    assert page.extract_text().split() == ["No.", "7", "Geode", "Artigas"]


@pytest.mark.parametrize("name", ["<b>A</b>", "&amp;", "<img/>", "Příbram", "Мурзинка", "瑶岗仙"])
def test_text_is_printed_as_typed(collector, collector_client, name):
    item = CollectionItemFactory(user=collector, custom_name=name)

    (page,) = download_pages(collector_client, [item])

    assert name in page.extract_text()


def test_qr_code_opens_item(collector, collector_client):
    item = CollectionItemFactory(user=collector)

    (page,) = download_pages(collector_client, [item])

    assert scan_qr_code(page) == f"druzy://items/{item.id}"


def test_longest_text_fits():
    item = CollectionItem(catalogue_number=1, custom_name="W" * 100, locality="W" * 200)

    paragraphs = fit_paragraphs(item, width=115, height=55)

    assert sum(paragraph.height for paragraph in paragraphs) <= 55


@pytest.mark.parametrize(
    ("paper_size", "item_count", "expected_page_count"),
    [("a4", 21, 1), ("a4", 22, 2), ("letter", 30, 1)],
)
def test_labels_fill_pages(
    collector, collector_client, paper_size, item_count, expected_page_count
):
    items = CollectionItemFactory.create_batch(item_count, user=collector)

    assert len(download_pages(collector_client, items, paperSize=paper_size)) == expected_page_count


def test_another_users_item_is_not_found(collector_client):
    response = collector_client.post("/items/labels", {"itemIds": [CollectionItemFactory().id]})

    assert response.status_code == 404
