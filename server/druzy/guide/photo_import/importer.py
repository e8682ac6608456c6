from io import BytesIO
from pathlib import Path

from druzy.core.models import Fields
from druzy.core.starter_content import Entry, read_yaml, sync_starter_content
from druzy.guide.models import Crystal, CrystalPhoto
from druzy.guide.photo_import.sources import PhotoSource
from druzy.photos.images import decode_image
from druzy.photos.services import create_photo

PHOTO_CREDITS_PATH = Path(__file__).parent.parent / "data" / "photos.yaml"
# Room for a camera's original. `create_photo` shrinks it.
MAX_SOURCE_EDGE_PX = 8192


def list_photo_credits() -> list[Entry]:
    """Return the credit of each photo whose crystal is in the guide."""
    ids_by_slug = dict(Crystal.objects.values_list("slug", "id"))
    return [
        {**credit, "crystal_id": ids_by_slug[slug], "position": position}
        for slug, credits in read_yaml(PHOTO_CREDITS_PATH).items()
        if slug in ids_by_slug
        for position, credit in enumerate(credits)
    ]


def import_photo(credit: Entry, source: PhotoSource) -> bool:
    """Store a photo unless an earlier run has, and return whether it was stored.

    Each photo commits by itself, so an interrupted import resumes where it stopped.
    """

    def build_fields(entry: Entry) -> Fields:
        image = decode_image(BytesIO(source.read_photo(entry)), MAX_SOURCE_EDGE_PX)
        fields = {name: value for name, value in entry.items() if name != "path"}
        return {**fields, "photo": create_photo(image, owner_id=None)}

    return bool(sync_starter_content(CrystalPhoto, {credit["path"]: credit}, build_fields))
