"""Fences, phone numbers, class slots and the school guard."""

from sqlalchemy.orm import Session

from dev.seed.accounts import Family
from dev.town import HOME, OFFICE, SCHOOL, Coordinate, convert_to_coordinate
from keepsight.features.class_mode.schemas import ClassSlotCreate
from keepsight.features.class_mode.service import add_class_slot
from keepsight.features.fences.schemas import FenceCreate
from keepsight.features.fences.service import create_fence
from keepsight.features.fences.shapes import FenceShape
from keepsight.features.phone_entries.service import add_phone_entry
from keepsight.features.school_guard.schemas import SchoolGuardWrite
from keepsight.features.school_guard.service import save_school_guard

SCHOOL_DAYS = [1, 2, 3, 4, 5]
PARK_GRID_POINTS = [(-4.2, -3.1), (-2.2, -3.2), (-1.9, -1.6), (-3, -0.9), (-4.1, -1.4)]
NEIGHBORHOOD_GRID_POINTS = [(-5, -4), (2, -4), (5.5, 2), (5, 4.5), (-1, 4), (-5, 0)]


def create_device_settings(session: Session, family: Family) -> None:
    _create_fences(session, family)
    _create_phone_entries(session, family)
    _create_school_settings(session, family)


def _build_circle(name: str, center: Coordinate, radius_m: int) -> FenceCreate:
    return FenceCreate(
        name=name, shape=FenceShape.CIRCLE, points=[center], radius_m=radius_m, on_enter=True, on_exit=True
    )


def _build_polygon(name: str, grid_points: list[tuple[float, float]], *, on_enter: bool) -> FenceCreate:
    points: list[tuple[float, float]] = [convert_to_coordinate(*point) for point in grid_points]
    return FenceCreate(name=name, shape=FenceShape.POLYGON, points=points, on_enter=on_enter, on_exit=True)


def _create_fences(session: Session, family: Family) -> None:
    office_corners = [(OFFICE.lat - 0.0014, OFFICE.lon - 0.0026), (OFFICE.lat + 0.0014, OFFICE.lon + 0.0026)]
    office = FenceCreate(name="Office", shape=FenceShape.RECT, points=office_corners, on_enter=True, on_exit=False)
    for device, request in [
        (family.car, _build_circle("Home", HOME, 250)),
        (family.car, office),
        (family.watch, _build_polygon("Park", PARK_GRID_POINTS, on_enter=True)),
        (family.collar, _build_polygon("Neighborhood", NEIGHBORHOOD_GRID_POINTS, on_enter=False)),
    ]:
        create_fence(session, device=device, request=request)


def _create_phone_entries(session: Session, family: Family) -> None:
    for device, label, number in [
        (family.car, "Anna", "+4915123450001"),
        (family.car, "Jonas", "+4915123450002"),
        (family.car, "Garage", "+4930234500"),
        (family.watch, "Grandma", "+4915123450003"),
        (family.watch, "Aunt Lena", "+4915123450004"),
        (family.watch, "School", "+4930234501"),
    ]:
        add_phone_entry(session, device=device, label=label, number=number, sender=family.owner)


def _create_school_settings(session: Session, family: Family) -> None:
    for start, end in [("08:00", "11:30"), ("12:15", "14:00")]:
        slot = ClassSlotCreate(days=SCHOOL_DAYS, start=start, end=end)
        add_class_slot(session, device=family.watch, request=slot, sender=family.owner)
    guard = SchoolGuardWrite(
        home_lat=HOME.lat,
        home_lon=HOME.lon,
        school_lat=SCHOOL.lat,
        school_lon=SCHOOL.lon,
        start="08:00",
        end="14:00",
        days=SCHOOL_DAYS,
    )
    save_school_guard(session, device=family.watch, settings=guard)
