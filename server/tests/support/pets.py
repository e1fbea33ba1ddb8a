import io
from contextlib import contextmanager

from PIL import Image

from keepsight.config import get_settings
from keepsight.database import open_transaction
from keepsight.features.units.models import HardwareUnit


def declare_extensions(device):
    """Make the unit of `device` one that declared KSCORRECT and KSLISTEN."""
    with open_transaction() as session:
        session.get(HardwareUnit, device.unit_id).declared_capabilities = ["correct", "listen"]
    return device


def create_photo(size=(40, 20), *, image_format="JPEG", mode="RGB", **options):
    output = io.BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def upload_photo(account, device, content):
    return account.put(f"/devices/{device.id}/pet-profile/photo", files={"photo": ("pet.jpg", content)})


def list_stored_file_names():
    return sorted(path.name for path in get_settings().media_directory.rglob("*") if path.is_file())


@contextmanager
def open_listen_socket(account, device_id):
    with account.client.websocket_connect(f"/devices/{device_id}/listen") as socket:
        socket.send_json({"token": account.token})
        yield socket
