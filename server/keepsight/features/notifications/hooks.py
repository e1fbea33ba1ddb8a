from sqlalchemy.orm import Session

from keepsight.features.alarms.models import Alarm
from keepsight.features.alarms.raising import alarm_raised
from keepsight.features.notifications.outbox import schedule_notifications
from keepsight.features.notifications.push import schedule_push


@alarm_raised.connect
def notify_members(session: Session, alarm: Alarm) -> None:
    schedule_push(session, alarm=alarm)
    schedule_notifications(session, alarm=alarm)
