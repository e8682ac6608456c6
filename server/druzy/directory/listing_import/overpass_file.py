"""Reads OpenStreetMap data as the Overpass API returns it for `[out:json]` and `out center`."""

import json
from typing import Any

from druzy.core.starter_content import Entry
from druzy.directory.listing_import.batch import InvalidFileError, ListingBatch
from druzy.directory.models import ListingType

ATTRIBUTION = "© OpenStreetMap contributors, ODbL"
CATEGORY_TAGS = ["shop", "amenity", "craft", "office", "healthcare"]
READER_CATEGORIES = {"astrologer", "fortune_teller", "psychic", "tarot"}
HEALER_CATEGORIES = {"alternative", "healer"}

Tags = dict[str, str]


def parse_overpass_file(content: bytes) -> ListingBatch:
    batch = ListingBatch(ATTRIBUTION)
    for number, element in enumerate(read_elements(content), start=1):
        match element:
            case {"type": element_type, "id": element_id, "tags": dict()}:
                label = f"{element_type}/{element_id}"
                batch.add_row(label, convert_element(element), key=f"osm:{label}")
            case {"type": "node", "id": _}:
                # A node without tags is a corner of a building's outline.
                continue
            case _:
                batch.add_error(f"element {number}", "expected an object with type, id and tags")
    return batch


def read_elements(content: bytes) -> list[Any]:
    try:
        document = json.loads(content)
    except ValueError as error:
        raise InvalidFileError(f"invalid JSON: {error}") from error
    match document:
        case {"elements": list(elements)}:
            return elements
    raise InvalidFileError('expected an Overpass object with an "elements" array')


def convert_element(element: dict[str, Any]) -> Entry:
    tags = {name: str(value) for name, value in element["tags"].items() if value is not None}
    position = element.get("center") or element
    return {
        "name": tags.get("name", ""),
        "type": classify_tags(tags).value,
        "description": tags.get("description", ""),
        "lat": position.get("lat", ""),
        "lng": position.get("lon", ""),
        "address_text": format_address(tags),
        "hours": tags.get("opening_hours", ""),
        "website_url": tags.get("website") or tags.get("contact:website", ""),
    }


def classify_tags(tags: Tags) -> ListingType:
    categories = {tags.get(name) for name in CATEGORY_TAGS}
    if categories & READER_CATEGORIES:
        return ListingType.READER
    if categories & HEALER_CATEGORIES:
        return ListingType.HEALER
    return ListingType.SHOP if "shop" in tags else ListingType.OTHER


def format_address(tags: Tags) -> str:
    street = f"{tags.get('addr:housenumber', '')} {tags.get('addr:street', '')}".strip()
    return ", ".join(filter(None, [street, tags.get("addr:city"), tags.get("addr:postcode")]))
