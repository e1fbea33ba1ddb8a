"""What a unit's CONFIG frame says about its firmware."""

from dataclasses import dataclass
from enum import Enum, auto

from keepsight.features.units.models import Capability
from keepsight.gateway.protocols.watch.positions import parse_integer

EXTENSIONS_BY_CONFIG_KEY = {
    "KSCORRECT": Capability.CORRECT,
    "KSLISTEN": Capability.LISTEN,
    "KSFRIENDS": Capability.FRIEND_TEXT,
}
MIN_PHBX_CAPACITY_CODE = 3


class PhoneBookFormat(Enum):
    ABSENT = auto()
    PHB = auto()
    PHBX = auto()


@dataclass(frozen=True, slots=True)
class Firmware:
    """The defaults describe a unit that has sent no CONFIG frame."""

    extensions: frozenset[Capability] = frozenset()
    phone_book_format: PhoneBookFormat = PhoneBookFormat.PHB


def read_firmware(config_values: dict[str, str]) -> Firmware:
    extensions = (capability for key, capability in EXTENSIONS_BY_CONFIG_KEY.items() if config_values.get(key) == "1")
    return Firmware(frozenset(extensions), _get_phone_book_format(parse_integer(config_values.get("TB", ""))))


def _get_phone_book_format(capacity_code: int | None) -> PhoneBookFormat:
    if capacity_code == 0:
        return PhoneBookFormat.ABSENT
    return PhoneBookFormat.PHBX if capacity_code and capacity_code >= MIN_PHBX_CAPACITY_CODE else PhoneBookFormat.PHB
