from pathlib import Path
from typing import Any

from dev.sample_data.accounts import FULL_COLLECTION_EMAIL, SUBSCRIBER_EMAIL
from dev.sample_data.sample_photos import SAMPLE_IMAGE_DIRECTORY, create_sample_photo
from druzy.accounts.models import FREE_ITEM_LIMIT, User
from druzy.collection.models import Category
from druzy.collection.services import create_item
from druzy.core.starter_content import read_yaml
from druzy.guide.models import Crystal


def load_sample_data() -> None:
    entries = read_yaml(Path(__file__).with_suffix(".yaml"))
    fill_collection(FULL_COLLECTION_EMAIL, entries[-FREE_ITEM_LIMIT:])
    fill_collection(SUBSCRIBER_EMAIL, entries)


def fill_collection(email: str, entries: list[dict[str, Any]]) -> None:
    user = User.objects.get(email=email)
    if not user.items.exists():
        for entry in entries:
            create_sample_item(user, **entry)


def create_sample_item(user: User, crystal: str = "", category: str = "", **fields: Any) -> None:
    if crystal:
        fields["crystal"] = Crystal.objects.get(slug=crystal)
    if (SAMPLE_IMAGE_DIRECTORY / f"{crystal}.jpg").exists():
        fields["photos"] = [create_sample_photo(user, crystal)]
    if category:
        fields["category"], _ = Category.objects.get_or_create(user=user, name=category)
    create_item(user, **fields)
