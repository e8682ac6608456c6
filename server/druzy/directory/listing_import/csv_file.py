from druzy.core.csv_tables import CsvError, match_columns, normalise_decimal, read_csv_table
from druzy.core.starter_content import Entry
from druzy.directory.listing_import.batch import InvalidFileError, ListingBatch

HEADER_ALIASES = {
    "name": [],
    "type": ["category"],
    "lat": ["latitude"],
    "lng": ["longitude", "lon", "long"],
    "description": [],
    "address_text": ["address"],
    "hours": ["opening hours"],
    "website_url": ["website", "url"],
    "active": [],
}
REQUIRED_FIELDS = ["name", "type", "lat", "lng"]
# Explicit, so that emptying a cell clears the value that an earlier import stored.
EMPTY_RECORD = {**dict.fromkeys(HEADER_ALIASES, ""), "active": "true"}


def parse_csv_file(content: bytes) -> ListingBatch:
    table = read_csv_table(content, HEADER_ALIASES)
    column_indexes = match_columns(table.headers, HEADER_ALIASES)
    if missing_fields := [name for name in REQUIRED_FIELDS if name not in column_indexes]:
        raise InvalidFileError(f"headers={table.headers} lack {', '.join(missing_fields)}")

    batch = ListingBatch()
    for row_number in table.rows_by_number:
        label = f"row {row_number}"
        try:
            batch.add_row(label, convert_record(table.read_record(row_number, column_indexes)))
        except CsvError as error:
            batch.add_error(label, str(error))
    return batch


def convert_record(record: dict[str, str]) -> Entry:
    values = EMPTY_RECORD | record
    return values | {
        "type": values["type"].lower(),
        "lat": normalise_decimal(values["lat"]),
        "lng": normalise_decimal(values["lng"]),
    }
