"""Interprets the free text with which a GT06 tracker answers a command."""

import re
from datetime import datetime
from typing import NamedTuple

from keepsight.features.commands import instructions
from keepsight.features.commands.instructions import Instruction, Outcome
from keepsight.features.commands.models import CommandError
from keepsight.features.ingest.telemetry import Fix, Telemetry

# Every pattern applies to text in lower case and without white space.
FAILURE_PATTERN = re.compile("fail|error|invalid|unvalued|speedlimit")
UNKNOWN_COMMAND_PATTERN = re.compile("commanderror|invalidcommand")
NUMBER = r"\d{1,3}(?:\.\d{1,12})?"
POSITION_PATTERN = re.compile(
    rf"lat:(?P<north_south>[ns])(?P<lat>{NUMBER})(?:d(?P<lat_minutes>{NUMBER})m)?,"
    rf"lon:(?P<east_west>[ew])(?P<lon>{NUMBER})(?:d(?P<lon_minutes>{NUMBER})m)?,"
    rf"course:(?P<course>{NUMBER}),speed:(?P<speed>{NUMBER})"
)


class ReplyMeaning(NamedTuple):
    outcome: Outcome
    error: CommandError | None = None
    telemetry: Telemetry | None = None


def is_reply_to(instruction: Instruction, text: str) -> bool:
    """Return whether `text` can answer `instruction`. A reply with server flag 0 has no other correlation."""
    normalized_text = _normalize_text(text)
    return bool(
        UNKNOWN_COMMAND_PATTERN.match(normalized_text) or re.search(_get_subject_pattern(instruction), normalized_text)
    )


def interpret_reply(instruction: Instruction, text: str, received_at: datetime) -> ReplyMeaning:
    normalized_text = _normalize_text(text)
    if isinstance(instruction, instructions.SetFuelCut):
        return _interpret_fuel_reply(instruction, normalized_text)
    if isinstance(instruction, instructions.SetAllowedCallers):
        is_confirmed = "whitelistok" in normalized_text
        return ReplyMeaning(Outcome.DONE) if is_confirmed else ReplyMeaning(Outcome.FAILED, CommandError.UNSUPPORTED)
    if "already" not in normalized_text and FAILURE_PATTERN.search(normalized_text):
        return ReplyMeaning(Outcome.FAILED, CommandError.REJECTED)
    if isinstance(instruction, instructions.Locate):
        return _interpret_locate_reply(normalized_text, received_at)
    if isinstance(instruction, instructions.SetArmed):
        return ReplyMeaning(Outcome.DONE, telemetry=Telemetry(armed=instruction.is_armed))
    return ReplyMeaning(Outcome.DONE)


def _normalize_text(text: str) -> str:
    return "".join(text.lower().split())


def _get_subject_pattern(instruction: Instruction) -> str:
    match instruction:
        case instructions.Locate():
            return "dwxx|position|lat:"
        case instructions.SetFuelCut(is_cut=True):
            return "^dyd=|cutoff"
        case instructions.SetFuelCut(is_cut=False):
            return "hfyd|restore|resume"
        case instructions.SetArmed():
            return "^ok|defen[sc]e|(?<!al)arm"
        case instructions.Restart():
            return "^ok|restart|reset"
        case instructions.SetReportInterval():
            return "^ok|timer"
    return "whitelist"


def _interpret_fuel_reply(instruction: instructions.SetFuelCut, text: str) -> ReplyMeaning:
    if "delay" in text:
        return ReplyMeaning(Outcome.DEFERRED)
    if "already" in text or ("success" in text and not FAILURE_PATTERN.search(text)):
        return ReplyMeaning(Outcome.DONE, telemetry=Telemetry(fuel_cut=instruction.is_cut))
    if "unvalued" in text:
        return ReplyMeaning(Outcome.FAILED, CommandError.NO_FIX)
    if "speedlimit" in text:
        return ReplyMeaning(Outcome.FAILED, CommandError.TOO_FAST)
    return ReplyMeaning(Outcome.FAILED, CommandError.REJECTED)


def _interpret_locate_reply(text: str, received_at: datetime) -> ReplyMeaning:
    match = POSITION_PATTERN.search(text)
    if match is None or "lastposition" in text:
        return ReplyMeaning(Outcome.FAILED, CommandError.NO_FIX, Telemetry(gps_fixed=False))
    lat = float(match["lat"]) + float(match["lat_minutes"] or 0) / 60
    lon = float(match["lon"]) + float(match["lon_minutes"] or 0) / 60
    fix = Fix(
        # The timestamp in the text has no specified time zone.
        ts=received_at,
        lat=-lat if match["north_south"] == "s" else lat,
        lon=-lon if match["east_west"] == "w" else lon,
        speed_kmh=float(match["speed"]),
        heading=round(float(match["course"])) % 360,
    )
    return ReplyMeaning(Outcome.DONE, telemetry=Telemetry(fix=fix, gps_fixed=True))
