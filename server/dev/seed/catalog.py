"""The test logins and the simulated units."""

from dev.fleet import UnitSpec, build_imei
from dev.town import PARK, SCHOOL, convert_to_coordinate
from keepsight.features.devices.models import DeviceType
from keepsight.features.units.models import CommandDialect
from keepsight.schemas import ApiModel


class TestLogin(ApiModel):
    email: str
    display_name: str
    description: str


OWNER = TestLogin(email="owner@example.com", display_name="Anna", description="Owns Family car, Mila and Pixel")
VIEWER = TestLogin(email="viewer@example.com", display_name="Jonas", description="Co-guardian of Anna's devices")
NEIGHBOR = TestLogin(email="neighbor@example.com", display_name="Sofia", description="Owns Biscuit and Leo")
SECOND_NEIGHBOR = TestLogin(email="neighbor2@example.com", display_name="Emre", description="Owns Luna")
THIRD_NEIGHBOR = TestLogin(email="neighbor3@example.com", display_name="Greta", description="Owns Waffles")
TEST_LOGINS = [OWNER, VIEWER, NEIGHBOR, SECOND_NEIGHBOR, THIRD_NEIGHBOR]

CAR = UnitSpec(build_imei(1), DeviceType.VEHICLE, "Family car", is_moving=True)
WATCH = UnitSpec(build_imei(2), DeviceType.WATCH, "Mila")
COLLAR = UnitSpec(build_imei(3), DeviceType.PET, "Pixel", is_moving=True)
NEIGHBOR_WATCH = UnitSpec(build_imei(11), DeviceType.WATCH, "Leo", SCHOOL)
NEIGHBOR_COLLAR = UnitSpec(build_imei(12), DeviceType.PET, "Biscuit", PARK)
SECOND_NEIGHBOR_COLLAR = UnitSpec(build_imei(13), DeviceType.PET, "Luna", convert_to_coordinate(6, 5))
THIRD_NEIGHBOR_COLLAR = UnitSpec(build_imei(14), DeviceType.PET, "Waffles", convert_to_coordinate(-9, 8))
PET_SPECIES = {COLLAR: "Dog", NEIGHBOR_COLLAR: "Dog", SECOND_NEIGHBOR_COLLAR: "Cat", THIRD_NEIGHBOR_COLLAR: "Dog"}

UNITS = [
    CAR,
    WATCH,
    COLLAR,
    UnitSpec(build_imei(21), DeviceType.VEHICLE, "Spare tracker", is_moving=True),
    UnitSpec(build_imei(22), DeviceType.WATCH, "Spare watch", is_moving=True),
    UnitSpec(build_imei(23), DeviceType.PET, "Spare collar", is_moving=True),
    UnitSpec(build_imei(24), DeviceType.VEHICLE, "Stock tracker", dialect=CommandDialect.CLASSIC, has_extensions=False),
    UnitSpec(build_imei(25), DeviceType.PET, "Stock collar", has_extensions=False),
    NEIGHBOR_WATCH,
    NEIGHBOR_COLLAR,
    SECOND_NEIGHBOR_COLLAR,
    THIRD_NEIGHBOR_COLLAR,
]
