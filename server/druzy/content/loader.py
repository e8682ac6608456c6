from datetime import UTC, datetime, time
from functools import partial
from pathlib import Path
from uuid import UUID

from druzy.content.models import Article, ArticleKind, Horoscope
from druzy.core.models import Fields
from druzy.core.starter_content import Entry, read_yaml, sync_starter_content
from druzy.guide.models import Crystal

DATA_DIRECTORY = Path(__file__).parent / "data"


def load_content() -> None:
    # A slug is absent if an editor has deleted that crystal. The row then has no crystal.
    crystal_ids = dict(Crystal.objects.values_list("slug", "id"))
    sync_starter_content(
        Article, read_article_entries(), partial(build_article_fields, crystal_ids=crystal_ids)
    )
    sync_starter_content(
        Horoscope,
        read_horoscope_entries(),
        partial(build_horoscope_fields, crystal_ids=crystal_ids),
    )


def read_article_entries() -> dict[str, Entry]:
    articles = {path.stem: read_yaml(path) for path in DATA_DIRECTORY.glob("articles/*.yaml")}
    tips = {
        f"tips/{entry['slug']}": {**entry, "kind": ArticleKind.TIP}
        for entry in read_yaml(DATA_DIRECTORY / "tips.yaml")
    }
    return articles | tips


def read_horoscope_entries() -> dict[str, Entry]:
    return {
        f"{path.stem}/{entry['sign']}": {**entry, "month": path.stem}
        for path in DATA_DIRECTORY.glob("horoscopes/*.yaml")
        for entry in read_yaml(path)
    }


def build_article_fields(entry: Entry, crystal_ids: dict[str, UUID]) -> Fields:
    return {
        "title": entry["title"],
        "body": entry["body"].strip(),
        "kind": entry["kind"],
        "source_org": entry.get("source_org", ""),
        "source_url": entry.get("source_url", ""),
        "cover_crystal_id": crystal_ids.get(entry["cover_crystal"]),
        # Noon UTC falls on the same date in nearly every time zone.
        "published_at": datetime.combine(entry["published_on"], time(hour=12), UTC),
    }


def build_horoscope_fields(entry: Entry, crystal_ids: dict[str, UUID]) -> Fields:
    return {
        "month": entry["month"],
        "sign": entry["sign"],
        "text": entry["text"],
        "crystal_id": crystal_ids.get(entry["crystal"]),
    }
