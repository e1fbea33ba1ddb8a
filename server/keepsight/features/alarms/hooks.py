from sqlalchemy.orm import Session

from keepsight.features.alarms.models import Alarm
from keepsight.features.alarms.raising import alarm_raised
from keepsight.features.alarms.read_state import mark_alarm_unread
from keepsight.features.alarms.schemas import build_new_alarm_read
from keepsight.features.devices.models import Device
from keepsight.features.events.service import Event, publish_device_events


@alarm_raised.connect
def publish_alarm(session: Session, alarm: Alarm) -> None:
    mark_alarm_unread(session, alarm_id=alarm.id)
    payload = build_new_alarm_read(alarm, session.get_one(Device, alarm.device_id))
    publish_device_events(session, [Event(type="alarm", device_id=alarm.device_id, payload=payload)])
