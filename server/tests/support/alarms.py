from sqlalchemy import delete

from keepsight.clock import get_current_time
from keepsight.database import open_transaction
from keepsight.features.alarms.models import AlarmType
from keepsight.features.alarms.raising import raise_alarm
from keepsight.features.devices.models import Device, DeviceShare


def create_alarm(device, alarm_type=AlarmType.LOW_BATTERY, *, ts=None, **fields):
    with open_transaction() as session:
        device = session.get(Device, device.id)
        return raise_alarm(session, device=device, alarm_type=alarm_type, ts=ts or get_current_time(), **fields)


def list_feed(account, **params):
    return account.get("/alarms", params=params).json()["items"]


def list_feed_types(account, **params):
    return [alarm["type"] for alarm in list_feed(account, **params)]


def remove_viewer(device, account):
    with open_transaction() as session:
        session.execute(
            delete(DeviceShare).where(DeviceShare.device_id == device.id, DeviceShare.user_id == account.user.id)
        )
