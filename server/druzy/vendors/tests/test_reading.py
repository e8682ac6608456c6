from datetime import timedelta

import pytest
from django.utils import timezone

from druzy.guide.tests.factories import CrystalFactory
from druzy.vendors.models import Practice
from druzy.vendors.tests.factories import VendorClaimFactory, VendorFactory

pytestmark = pytest.mark.django_db


def list_names(client, **query):
    return [vendor["name"] for vendor in client.get("/vendors", query).json()["results"]]


def get_past_date(day_count):
    return timezone.localdate() - timedelta(days=day_count)


def test_badges_follow_claims(api_client):
    vendor = VendorFactory(practices=["ethical_sourcing", "transparency"])
    expected_badges = {"ethicalSourcing": True, "sustainability": False, "transparency": True}

    assert api_client.get(f"/vendors/{vendor.id}").json().items() >= expected_badges.items()


def test_strongest_evidence_comes_first(api_client):
    VendorFactory(name="No claims")
    VendorFactory(name="One claim", practices=["transparency"])
    VendorFactory(name="Three claims", practices=Practice.values)
    VendorClaimFactory(vendor__name="Verified", verification="independently_checked")

    assert list_names(api_client) == ["Verified", "Three claims", "One claim", "No claims"]


def test_equal_evidence_is_paged_by_name(api_client):
    VendorFactory(name="Cave")
    VendorFactory(name="amber room")
    VendorFactory(name="Barn")
    cursor = api_client.get("/vendors", {"pageSize": 2}).json()["next"]

    names = list_names(api_client, pageSize=2) + list_names(api_client, pageSize=2, cursor=cursor)

    assert names == ["amber room", "Barn", "Cave"]


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({"ethicalSourcing": "true"}, ["Both", "Ethical"]),
        ({"ethicalSourcing": "true", "sustainability": "true"}, ["Both"]),
        ({"sustainability": "true", "transparency": "true"}, []),
        ({"sustainability": "false"}, ["Ethical"]),
    ],
)
def test_practice_filters_combine_with_and(api_client, query, expected_names):
    VendorFactory(name="Both", practices=["ethical_sourcing", "sustainability"])
    VendorFactory(name="Ethical", practices=["ethical_sourcing"])

    assert list_names(api_client, **query) == expected_names


def test_crystal_filter_keeps_linked_vendor_with_all_its_crystals(api_client):
    jade, agate = CrystalFactory(name="Jade"), CrystalFactory(name="Agate")
    VendorFactory(crystals=[jade, agate])
    VendorFactory(crystals=[agate])

    [vendor] = api_client.get("/vendors", {"crystalId": jade.id}).json()["results"]

    assert vendor["crystalIds"] == [str(agate.id), str(jade.id)]


@pytest.mark.parametrize(
    "search",
    ["MOON", "arkansas", "family", "moon arkansas", "tiger\N{RIGHT SINGLE QUOTATION MARK}s eye"],
)
def test_search_covers_text_and_linked_crystals(api_client, search):
    VendorFactory(
        name="Moon Mine",
        summary="A family pit",
        description="Digs in Arkansas.",
        crystals=[CrystalFactory(name="Tiger's eye"), CrystalFactory(name="Red tiger's eye")],
    )
    VendorFactory()

    assert list_names(api_client, search=search) == ["Moon Mine"]


@pytest.mark.parametrize("search", ["Luna's", "Luna\N{RIGHT SINGLE QUOTATION MARK}s"])
def test_search_finds_name_with_curly_apostrophe(api_client, search):
    vendor = VendorFactory(name="Luna\N{RIGHT SINGLE QUOTATION MARK}s Crystals")

    assert list_names(api_client, search=search) == [vendor.name]


def test_review_filter_keeps_vendors_with_year_old_claim(api_client):
    VendorClaimFactory(vendor__name="Due", reviewed_on=get_past_date(365))
    VendorClaimFactory(vendor__name="Recent", reviewed_on=get_past_date(364))
    VendorFactory(name="No claims")

    assert list_names(api_client, isReviewDue="true") == ["Due"]


@pytest.mark.parametrize(("day_count", "is_due"), [(364, False), (365, True)])
def test_claim_is_due_for_review_after_a_year(api_client, day_count, is_due):
    claim = VendorClaimFactory(reviewed_on=get_past_date(day_count))

    vendor = api_client.get(f"/vendors/{claim.vendor_id}").json()

    assert vendor["claims"][0]["isReviewDue"] is is_due


def test_malformed_crystal_id_is_refused(api_client):
    assert list(api_client.get("/vendors", {"crystalId": "jade"}).json()["fields"]) == ["crystalId"]


@pytest.mark.parametrize("vendor_count", [1, 10])
def test_list_query_count_is_constant(api_client, django_assert_num_queries, vendor_count):
    VendorFactory.create_batch(vendor_count, practices=Practice.values, crystals=[CrystalFactory()])

    with django_assert_num_queries(2):
        api_client.get("/vendors")


def test_listed_vendor_equals_retrieved_vendor(api_client):
    crystals = [CrystalFactory(name="Zircon"), CrystalFactory(name="Agate")]
    vendor = VendorFactory(crystals=crystals, practices=["transparency"])

    listed_vendors = api_client.get("/vendors").json()["results"]

    assert listed_vendors == [api_client.get(f"/vendors/{vendor.id}").json()]
