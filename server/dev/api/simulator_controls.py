"""Applies the requests of the simulator routes to a simulator."""

from dev.api.simulator_schemas import (
    AlarmAction,
    CallAction,
    FriendTextAction,
    PlainAction,
    SimulatorAction,
    SimulatorUpdate,
    TravelAction,
    VoiceAction,
)
from dev.fleet import AnySimulator
from dev.simulators import TrackerSimulator, WatchSimulator
from dev.simulators.base import UnsupportedControlError
from dev.town import Coordinate

POSITION_FRAME_FIELDS = {"has_gps_fix", "is_ignition_on"}
"""A change of these makes firmware send a position as well as a heartbeat."""


async def apply_update(simulator: AnySimulator, update: SimulatorUpdate) -> None:
    changes = update.model_dump(exclude_none=True, by_alias=False)
    simulator.motion.cruise_speed_kmh = changes.pop("cruise_speed_kmh", simulator.motion.cruise_speed_kmh)
    if unknown_names := [name for name in changes if not hasattr(simulator, name)]:
        raise UnsupportedControlError(f"{type(simulator).__name__} has no {unknown_names}")
    for name, value in changes.items():
        setattr(simulator, name, value)
    if update.is_ignition_on is False:
        simulator.motion.stop()
    simulator.send_heartbeat()
    if POSITION_FRAME_FIELDS.intersection(changes):
        await simulator.report_position()


async def perform_action(simulator: AnySimulator, action: SimulatorAction) -> None:
    match action, simulator:
        case PlainAction(kind="move"), _:
            simulator.start_moving()
        case PlainAction(kind="stop"), _:
            await simulator.stop_moving()
        case PlainAction(kind="report"), _:
            simulator.send_heartbeat()
            await simulator.report_position()
        case TravelAction(kind="jumpTo", lat=lat, lon=lon), _:
            await simulator.jump_to(Coordinate(lat, lon))
        case TravelAction(kind="driveTo", lat=lat, lon=lon), _:
            simulator.drive_to(Coordinate(lat, lon))
        case AlarmAction(alarm_type=alarm_type), _:
            simulator.raise_alarm(alarm_type)
        case CallAction(number=number), TrackerSimulator() | WatchSimulator() as phone:
            phone.receive_call(number)
        case PlainAction(kind="shake"), WatchSimulator() as watch:
            watch.shake()
        case VoiceAction(duration_s=duration_s), WatchSimulator() as watch:
            watch.send_voice(duration_s)
        case FriendTextAction(friend_wire_id=friend_wire_id, text=text), WatchSimulator() as watch:
            watch.text_friend(friend_wire_id, text)
        case _:
            raise UnsupportedControlError(f"{type(simulator).__name__} has no action of kind={action.kind}")
