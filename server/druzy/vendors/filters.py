from functools import reduce
from operator import or_

from django.db.models import Exists, OuterRef, Q, QuerySet
from django_filters.rest_framework import FilterSet, filters

from druzy.vendors.models import Vendor, VendorClaim, get_review_cutoff

Vendors = QuerySet[Vendor]

CURLY_APOSTROPHE = "\N{RIGHT SINGLE QUOTATION MARK}"


class VendorFilterSet(FilterSet):
    search = filters.CharFilter(
        method="filter_by_search",
        max_length=100,
        help_text="Words from the name, summary, description or a linked crystal's name.",
    )
    crystal_id = filters.UUIDFilter(field_name="crystals__id")
    ethical_sourcing = filters.BooleanFilter(method="filter_by_practice")
    sustainability = filters.BooleanFilter(method="filter_by_practice")
    transparency = filters.BooleanFilter(method="filter_by_practice")
    is_review_due = filters.BooleanFilter(
        method="filter_by_review", help_text="Whether any claim has gone a year without review."
    )

    def filter_by_search(self, vendors: Vendors, name: str, text: str) -> Vendors:
        for word in text.replace(CURLY_APOSTROPHE, "'").split():
            # Stored text has either apostrophe, depending on the editor's keyboard.
            spellings = {word, word.replace("'", CURLY_APOSTROPHE)}
            vendors = vendors.filter(reduce(or_, map(build_word_filter, spellings)))
        return vendors

    def filter_by_practice(self, vendors: Vendors, practice: str, has_badge: bool) -> Vendors:
        return filter_by_claim(vendors, Q(practice=practice), is_present=has_badge)

    def filter_by_review(self, vendors: Vendors, name: str, is_due: bool) -> Vendors:
        return filter_by_claim(vendors, Q(reviewed_on__lte=get_review_cutoff()), is_present=is_due)


def build_word_filter(word: str) -> Q:
    return (
        Q(name__icontains=word)
        | Q(summary__icontains=word)
        | Q(description__icontains=word)
        | Q(id__in=Vendor.objects.filter(crystals__name__icontains=word))
    )


def filter_by_claim(vendors: Vendors, condition: Q, *, is_present: bool) -> Vendors:
    has_claim = Exists(VendorClaim.objects.filter(condition, vendor=OuterRef("pk")))
    return vendors.filter(has_claim if is_present else ~has_claim)
