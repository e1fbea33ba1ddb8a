import uuid

import pytest

from dev.simulators.audio import create_voice_clip
from dev.simulators.watch import WatchContact
from keepsight.features.devices.models import DeviceType
from tests.support.gateway import wait_until


def get_messages_url(owner):
    return f"/threads/{owner.get('/threads').json()[0]['id']}/messages"


def test_watch_raises_sos_without_a_fix(bind_simulator, owner):
    watch = bind_simulator(DeviceType.WATCH)
    watch.simulator.has_gps_fix = False

    watch.call(watch.simulator.raise_alarm, "sos")

    alarms = wait_until(lambda: owner.get("/alarms").json()["items"])
    assert [(alarm["type"], alarm["lat"]) for alarm in alarms] == [("sos", None)]


def test_watch_stores_a_contact_name_with_frame_delimiters(bind_simulator, owner):
    watch = bind_simulator(DeviceType.WATCH)

    owner.post(f"{watch.url}/numbers", json={"label": "Mum,]*", "number": "+4915100000001"})

    assert wait_until(lambda: watch.simulator.contacts) == [WatchContact("Mum,]*", "+4915100000001")]


def test_watch_is_in_class_mode_during_a_slot(bind_simulator, owner):
    watch = bind_simulator(DeviceType.WATCH)

    owner.post(f"{watch.url}/class-slots", json={"days": [1], "start": "08:00", "end": "12:00"})

    wait_until(lambda: watch.simulator.class_slots)
    assert watch.simulator.is_class_mode_active


def test_two_clips_of_equal_duration_become_two_messages(bind_simulator, owner):
    watch = bind_simulator(DeviceType.WATCH)
    url = get_messages_url(owner)

    watch.call(watch.simulator.send_voice, 3)
    watch.call(watch.simulator.send_voice, 3)

    wait_until(lambda: len(owner.get(url).json()["items"]) == 2)
    assert [message["durationS"] for message in owner.get(url).json()["items"]] == [3, 3]


def test_watch_decodes_a_60_s_clip(bind_simulator, owner):
    watch = bind_simulator(DeviceType.WATCH)
    url = get_messages_url(owner)

    owner.post(url, data={"id": str(uuid.uuid4())}, files={"audio": create_voice_clip(60)})

    wait_until(lambda: owner.get(url).json()["items"][0]["state"] == "delivered")
    assert sum(watch.simulator.received_clip_durations_s) == pytest.approx(60, abs=0.2)


@pytest.mark.parametrize("has_extensions", [True, False])
def test_collar_declares_correction_only_with_extensions(bind_simulator, has_extensions):
    collar = bind_simulator(DeviceType.PET, has_extensions=has_extensions)

    collar.call(collar.simulator.report_position)

    wait_until(lambda: collar.get_device()["lastPosition"])
    assert ("correct" in collar.get_device()["capabilities"]) is has_extensions
