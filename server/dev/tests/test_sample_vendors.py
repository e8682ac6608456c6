from urllib.parse import urlsplit

from dev.sample_data.vendors import SAMPLE_VENDORS_PATH
from druzy.core.starter_content import read_yaml
from druzy.vendors.models import Practice

ENTRIES = read_yaml(SAMPLE_VENDORS_PATH)


def test_samples_cover_every_badge_combination():
    combinations = {frozenset(claim["practice"] for claim in entry["claims"]) for entry in ENTRIES}

    assert len(combinations) == 2 ** len(Practice)


def test_every_name_is_marked_as_sample():
    assert {entry["name"].split()[0] for entry in ENTRIES} == {"Sample"}


def test_every_link_uses_example_domain():
    website_urls = [entry["website_url"] for entry in ENTRIES]
    source_urls = [claim["source_url"] for entry in ENTRIES for claim in entry["claims"]]

    assert {urlsplit(url).hostname for url in website_urls + source_urls} == {"example.com"}
