from django_filters.rest_framework import FilterSet, filters


class ReferencePhotoFilterSet(FilterSet):
    crystal_id = filters.UUIDFilter()
