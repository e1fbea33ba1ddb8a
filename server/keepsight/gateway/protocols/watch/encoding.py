"""Translates instructions into the sequences of frames that a watch or a collar understands."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace

from keepsight.features.commands import instructions
from keepsight.features.commands.instructions import Contact, Instruction, SilentSlot
from keepsight.features.devices.models import DEFAULT_REPORT_INTERVAL_S, DeviceType
from keepsight.features.units.models import Capability
from keepsight.gateway.protocols.watch.escaping import escape_audio
from keepsight.gateway.protocols.watch.firmware import Firmware, PhoneBookFormat

VOICE_KEYWORD = "TK"
MAX_NAME_CODE_UNIT_COUNT = 10
CONTACT_SLOT_COUNT = 10
ENTRIES_PER_FRAME = 5
SOS_SLOT_COUNT = 3
SILENT_SLOT_COUNT = 4
WEEKDAYS_FROM_SUNDAY = (7, 1, 2, 3, 4, 5, 6)


@dataclass(frozen=True, slots=True)
class Step:
    """One frame of a command."""

    content: bytes
    ack_keywords: frozenset[str]
    """The command continues after a frame with one of these keywords, or at once if there are none."""
    is_refusable: bool = False
    """Whether an ack with the argument 0 fails the command."""


def build_steps(instruction: Instruction, firmware: Firmware) -> list[Step] | None:
    """Return None if `firmware` has no command for `instruction`."""
    match instruction:
        case instructions.Locate():
            return [_build_step("CR")]
        case instructions.Restart():
            return [_build_step("RESET")]
        case instructions.Ring():
            return [_build_step("FIND")]
        case instructions.SetReportInterval(interval_s):
            return [_build_step("UPLOAD", interval_s)]
        case instructions.SetUtcOffset(offset_min):
            # Newer firmware replaces LZ with ZONE, so either ack confirms the offset.
            hours = f"{offset_min / 60:g}"
            return [*_skip_acks([_build_step("ZONE", hours)]), _build_step("LZ", 0, hours, other_ack_keyword="ZONE")]
        case instructions.SetClassMode(slots):
            return [_build_class_mode_step(slots)]
        case instructions.SetContacts():
            return _build_contact_steps(instruction, firmware.phone_book_format)
        case instructions.ShowText(text):
            return [_build_step("MESSAGE", _encode_text(text))]
        case instructions.PlayVoice(amr_files):
            ack_keywords = frozenset({VOICE_KEYWORD})
            return [Step(b"TK," + escape_audio(amr_file), ack_keywords, is_refusable=True) for amr_file in amr_files]
        case instructions.Correct(level, deadline) if Capability.CORRECT in firmware.extensions:
            return [_build_step("CORRECT", level, int(deadline.timestamp()), is_refusable=True)]
        case instructions.Listen(duration_s) if Capability.LISTEN in firmware.extensions:
            return [_build_step("LISTEN", duration_s)]
        case instructions.AddFriend(friend_wire_id):
            return _skip_acks([_build_step("pp", friend_wire_id)])
        case instructions.RefuseFriend(is_own_list_full):
            return _skip_acks([_build_step("pp", 2 if is_own_list_full else 1)])
        case instructions.RemoveFriend(friend_wire_id):
            arguments = [friend_wire_id] if Capability.FRIEND_TEXT in firmware.extensions else []
            return _skip_acks([_build_step("PPR", *arguments)])
        case instructions.Reset(DeviceType.PET):
            # The collar can be unbound during a listen session or in lost mode.
            stop_steps = [_build_step("LISTEN", 0)] if Capability.LISTEN in firmware.extensions else []
            return [*stop_steps, _build_step("UPLOAD", DEFAULT_REPORT_INTERVAL_S)]
        case instructions.Reset():
            return _build_reset_steps(firmware.phone_book_format)
    return None


def _build_step(
    keyword: str, *arguments: str | int, other_ack_keyword: str | None = None, is_refusable: bool = False
) -> Step:
    content = ",".join([keyword, *map(str, arguments)]).encode("ascii")
    return Step(content, frozenset({keyword, other_ack_keyword or keyword}), is_refusable)


def _skip_acks(steps: Iterable[Step]) -> list[Step]:
    """Use this for a keyword that has no ack, or that some firmware ignores."""
    return [replace(step, ack_keywords=frozenset()) for step in steps]


def _pad_fields(fields: Sequence[str], field_count: int) -> list[str]:
    return [*fields, *[""] * field_count][:field_count]


def _encode_text(text: str) -> str:
    return text.encode("utf-16-be", errors="replace").hex().upper()


def _encode_name(name: str) -> str:
    shortened_name = name.encode("utf-16-be", errors="replace")[: 2 * MAX_NAME_CODE_UNIT_COUNT]
    # Decoding drops the first half of a surrogate pair that the cut has split.
    return _encode_text(shortened_name.decode("utf-16-be", errors="ignore"))


def _build_class_mode_step(slots: Sequence[SilentSlot]) -> Step:
    fields = [
        f"{slot.start}-{slot.end}-{''.join('1' if day in slot.days else '0' for day in WEEKDAYS_FROM_SUNDAY)}"
        for slot in slots
    ]
    return _build_step("SILENCETIME2", *_pad_fields(fields, SILENT_SLOT_COUNT))


def _build_contact_steps(instruction: instructions.SetContacts, book_format: PhoneBookFormat) -> list[Step] | None:
    if instruction.contacts and book_format is PhoneBookFormat.ABSENT:
        return None
    number_steps = [
        _build_sos_step(instruction.sos_numbers),
        *_build_phone_book_steps(instruction.contacts, book_format),
    ]
    filter_steps = _build_caller_filter_steps(instruction.allowed_numbers, reject_unknown=instruction.reject_unknown)
    if instruction.reject_unknown:
        # The switch is last, so that callers are rejected only after the watch has confirmed every allowed number.
        return [*number_steps, *filter_steps]
    return [*_skip_acks(filter_steps), *number_steps]


def _build_sos_step(numbers: Sequence[str]) -> Step:
    return _build_step("SOS", *_pad_fields(numbers, SOS_SLOT_COUNT), other_ack_keyword="SOS3")


def _build_caller_filter_steps(allowed_numbers: Sequence[str], *, reject_unknown: bool) -> list[Step]:
    numbers = _pad_fields(allowed_numbers, CONTACT_SLOT_COUNT)
    return [
        _build_step("WHITELIST1", *numbers[:ENTRIES_PER_FRAME]),
        _build_step("WHITELIST2", *numbers[ENTRIES_PER_FRAME:]),
        _build_step("DEVREFUSEPHONESWITCH", int(reject_unknown)),
    ]


def _build_phone_book_steps(contacts: Sequence[Contact], book_format: PhoneBookFormat) -> list[Step]:
    if book_format is PhoneBookFormat.ABSENT:
        return []
    if book_format is PhoneBookFormat.PHB:
        fields = [field for contact in contacts for field in (contact.number, _encode_name(contact.name))]
        fields = _pad_fields(fields, 2 * CONTACT_SLOT_COUNT)
        middle = 2 * ENTRIES_PER_FRAME
        return [_build_step("PHB", *fields[:middle]), _build_step("PHB2", *fields[middle:])]
    steps = [
        _build_step("PHBX", slot, _encode_name(contact.name), contact.number, "", is_refusable=True)
        for slot, contact in enumerate(contacts, start=1)
    ]
    # A deletion is not refusable, because firmware can refuse to delete a slot that is already empty.
    unused_slots = range(len(contacts) + 1, CONTACT_SLOT_COUNT + 1)
    return steps + [_build_step("DPHBX", slot, other_ack_keyword="PHBX") for slot in unused_slots]


def _build_reset_steps(book_format: PhoneBookFormat) -> list[Step]:
    """Every firmware knows SOS. It is last, so its ack shows that the watch has read the frames before it."""
    optional_steps = [
        *_build_caller_filter_steps((), reject_unknown=False),
        _build_class_mode_step(()),
        _build_step("PPR"),
    ]
    phone_book_steps = _build_phone_book_steps((), book_format)
    if book_format is PhoneBookFormat.PHB:
        # PHB is only the assumed format, whereas the unit has declared PHBX.
        phone_book_steps = _skip_acks(phone_book_steps)
    return [*_skip_acks(optional_steps), *phone_book_steps, _build_sos_step(())]
