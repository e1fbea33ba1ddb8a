import pytest

from keepsight.features.commands.instructions import PlayVoice
from keepsight.features.devices.models import DeviceType
from keepsight.features.units.models import WireProtocol
from tests.support.audio import create_audio_file, inspect_audio_file
from tests.support.commands import receive_instructions, request_command
from tests.support.factories import add_viewer, create_device
from tests.support.hardware import disconnect_device
from tests.support.pets import list_stored_file_names


def record_clip(account, device, *, duration_s=2, frequency_hz=440):
    audio = create_audio_file("wav", duration_s, frequency_hz=frequency_hz)
    return account.put(f"/devices/{device.id}/come-home-clip", files={"audio": ("clip.wav", audio)})


def test_new_collar_has_no_clip(owner, collar):
    assert owner.get(f"/devices/{collar.id}/come-home-clip").json() is None


def test_come_home_without_a_clip_is_refused(owner, collar):
    assert request_command(owner, collar, "comeHome").json()["code"] == "come_home_clip_missing"


def test_come_home_plays_the_latest_recording(owner, collar):
    record_clip(owner, collar, frequency_hz=440)
    record_clip(owner, collar, frequency_hz=700)

    request_command(owner, collar, "comeHome")

    [instruction] = receive_instructions(collar, PlayVoice)
    assert inspect_audio_file(instruction.amr_files[0])[2] == pytest.approx(700, rel=0.05)


def test_new_recording_deletes_the_previous_files(owner, collar):
    record_clip(owner, collar)

    record_clip(owner, collar)

    assert list_stored_file_names() == ["clip.amr", "clip.m4a"]


def test_refused_recording_keeps_the_previous_clip(owner, collar):
    clip = record_clip(owner, collar).json()

    assert record_clip(owner, collar, duration_s=0.3).json()["code"] == "audio_too_short"
    assert owner.get(f"/devices/{collar.id}/come-home-clip").json() == clip


def test_come_home_is_refused_for_an_offline_collar(owner, collar):
    record_clip(owner, collar)
    disconnect_device(collar)

    assert request_command(owner, collar, "comeHome").json()["code"] == "device_offline"


def test_come_home_is_not_sent_10_s_after_the_request(owner, collar, clock):
    record_clip(owner, collar)
    request_command(owner, collar, "comeHome")

    clock.advance(seconds=10)

    assert receive_instructions(collar, PlayVoice) == []


def test_viewer_may_send_the_clip(owner, other_account, collar):
    add_viewer(collar, other_account)
    record_clip(owner, collar)

    assert request_command(other_account, collar, "comeHome").status_code == 201


def test_viewer_may_preview_the_clip(owner, other_account, collar):
    add_viewer(collar, other_account)

    response = other_account.get(record_clip(owner, collar).json()["audioUrl"])

    assert inspect_audio_file(response.content)[:2] == ("aac", pytest.approx(2, abs=0.2))


def test_viewer_cannot_record_the_clip(other_account, collar):
    add_viewer(collar, other_account)

    assert record_clip(other_account, collar).status_code == 403


def test_gt06_collar_takes_no_clip(owner):
    collar = create_device(owner, DeviceType.PET, protocol=WireProtocol.GT06)

    assert record_clip(owner, collar).json()["code"] == "unsupported_feature"
