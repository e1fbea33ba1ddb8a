from datetime import timedelta

from tests.support.hardware import HOME, create_fix, report_fixes


def list_positions(account, device, clock):
    period = {"from": (clock.now - timedelta(hours=24)).isoformat(), "to": clock.now.isoformat()}
    return account.get(f"/devices/{device.id}/positions", params=period).json()


def test_repeated_fix_is_stored_once(owner, vehicle, clock):
    report_fixes(vehicle, [create_fix(HOME)] * 3)

    assert len(list_positions(owner, vehicle, clock)) == 1
