from config.environment import SERVER_DIRECTORY
from druzy.accounts.models import User
from druzy.photos.images import decode_image
from druzy.photos.models import Photo
from druzy.photos.services import MAX_PHOTO_EDGE_PX, create_photo

SAMPLE_IMAGE_DIRECTORY = SERVER_DIRECTORY.parent / "dev" / "images"


def create_sample_photo(owner: User, slug: str) -> Photo:
    """Store the drawing of the crystal `slug` as a photo that `owner` uploaded."""
    with (SAMPLE_IMAGE_DIRECTORY / f"{slug}.jpg").open("rb") as file:
        return create_photo(decode_image(file, MAX_PHOTO_EDGE_PX), owner.id)
