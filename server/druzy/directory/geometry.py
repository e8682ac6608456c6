"""Great-circle queries over rows that have `lat` and `lng` columns."""

import math
from typing import NamedTuple

from django.db.models import Expression, F, Q
from django.db.models.functions import ASin, Cos, Least, Radians, Sqrt
from django.db.models.lookups import LessThanOrEqual

EARTH_RADIUS_KM = 6371.0088


class Coordinates(NamedTuple):
    lat: float
    lng: float


def build_distance_km(origin: Coordinates) -> Expression:
    """Return the haversine distance from `origin` to a row."""
    lat_term = (1 - Cos(Radians(F("lat") - origin.lat))) / 2
    lng_term = (1 - Cos(Radians(F("lng") - origin.lng))) / 2
    haversine = lat_term + math.cos(math.radians(origin.lat)) * Cos(Radians("lat")) * lng_term
    # At the antipode, rounding can exceed ASIN's domain.
    return 2 * EARTH_RADIUS_KM * ASin(Least(Sqrt(haversine), 1.0))


def build_radius_condition(origin: Coordinates, radius_km: float) -> Q:
    is_in_circle = LessThanOrEqual(build_distance_km(origin), radius_km)
    return build_bounding_box(origin, radius_km) & Q(is_in_circle)


def build_bounding_box(origin: Coordinates, radius_km: float) -> Q:
    """Return an indexable condition that every row within `radius_km` of `origin` meets."""
    angular_radius = radius_km / EARTH_RADIUS_KM
    lat_delta = math.degrees(angular_radius)
    lat_range = Q(lat__range=(origin.lat - lat_delta, origin.lat + lat_delta))
    if abs(origin.lat) + lat_delta >= 90:
        # A circle that contains a pole contains every longitude.
        return lat_range

    lng_sine = math.sin(angular_radius) / math.cos(math.radians(origin.lat))
    lng_delta = math.degrees(math.asin(min(lng_sine, 1)))
    west, east = wrap_longitude(origin.lng - lng_delta), wrap_longitude(origin.lng + lng_delta)
    if west > east:
        # The box crosses the antimeridian.
        return lat_range & (Q(lng__gte=west) | Q(lng__lte=east))
    return lat_range & Q(lng__range=(west, east))


def wrap_longitude(lng: float) -> float:
    return (lng + 180) % 360 - 180
