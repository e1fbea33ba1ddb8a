"""Creates accounts and devices through the services. Each call commits."""

import itertools
from functools import partialmethod

from keepsight.database import open_transaction
from keepsight.features.auth.tokens import issue_token
from keepsight.features.devices.binding import bind_device
from keepsight.features.devices.imei import compute_luhn_digit, get_watch_wire_id
from keepsight.features.devices.models import DeviceShare, DeviceType, Role
from keepsight.features.devices.schemas import DeviceCreate
from keepsight.features.devices.signals import members_changed
from keepsight.features.units.models import WireProtocol
from keepsight.features.users.service import get_or_create_user
from tests.support.hardware import connect_unit

serial_numbers = itertools.count(1)


class Account:
    """A signed-in user, with the HTTP methods of the test client."""

    def __init__(self, client, user, token):
        self.client = client
        self.user = user
        self.token = token

    def request(self, method, url, **options):
        return self.client.request(method, url, headers={"Authorization": f"Bearer {self.token}"}, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")


def create_account(client, address):
    with open_transaction() as session:
        user = get_or_create_user(session, address=address)
        return Account(client, user, issue_token(session, user=user))


def create_imei():
    digits = f"35341353{next(serial_numbers):06d}"
    return f"{digits}{compute_luhn_digit(digits)}"


def create_device(account, device_type, *, name="Test device", time_zone="UTC", protocol=None):
    """Connect a new unit and bind it. The result is a detached snapshot."""
    imei = create_imei()
    protocol = protocol or (WireProtocol.GT06 if device_type is DeviceType.VEHICLE else WireProtocol.WATCH)
    connect_unit(protocol, imei if protocol is WireProtocol.GT06 else get_watch_wire_id(imei))
    return bind_unit(account, device_type, imei=imei, name=name, time_zone=time_zone)


def bind_unit(account, device_type, *, imei, name="Test device", time_zone="UTC"):
    request = DeviceCreate(imei=imei, type=device_type, name=name, sim_number="+4915112345678", time_zone=time_zone)
    with open_transaction() as session:
        return bind_device(session, user=account.user, request=request).device


def add_viewer(device, account):
    with open_transaction() as session:
        session.add(DeviceShare(device_id=device.id, user_id=account.user.id, role=Role.VIEWER))
        session.flush()
        members_changed.send(session, session.get(type(device), device.id))
