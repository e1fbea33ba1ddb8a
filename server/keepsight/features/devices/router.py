from fastapi import APIRouter, Request

from keepsight.api.dependencies import CurrentShare, CurrentUser, DatabaseSession, OwnedDevice
from keepsight.config import get_settings
from keepsight.features.devices import binding, service
from keepsight.features.devices.schemas import DeviceCreate, DeviceRead, DeviceUpdate, GatewayAddressRead
from keepsight.features.devices.status import build_device_read
from keepsight.schemas import get_time_zone_names

router = APIRouter(tags=["devices"])


@router.get("/devices")
def list_devices(user: CurrentUser, session: DatabaseSession) -> list[DeviceRead]:
    return [build_device_read(share) for share in service.list_shares(session, user=user)]


@router.post("/devices", status_code=201)
def bind_device(user: CurrentUser, body: DeviceCreate, session: DatabaseSession) -> DeviceRead:
    return build_device_read(binding.bind_device(session, user=user, request=body))


@router.get("/devices/{device_id}")
def get_device(share: CurrentShare) -> DeviceRead:
    return build_device_read(share)


@router.patch("/devices/{device_id}")
def update_device(device: OwnedDevice, share: CurrentShare, body: DeviceUpdate, session: DatabaseSession) -> DeviceRead:
    service.update_device(session, device=device, changes=body)
    return build_device_read(share)


@router.delete("/devices/{device_id}", status_code=204)
def unbind_device(device: OwnedDevice, session: DatabaseSession) -> None:
    binding.unbind_device(session, device=device)


@router.get("/gateway-address")
def get_gateway_address(_: CurrentUser, request: Request) -> GatewayAddressRead:
    """Return the address that goes into a device's setup SMS."""
    settings = get_settings()
    return GatewayAddressRead(
        host=settings.public_gateway_host or str(request.url.hostname),
        gt06_port=settings.gt06_port,
        watch_port=settings.watch_port,
    )


@router.get("/time-zones")
def list_time_zones(_: CurrentUser) -> list[str]:
    return sorted(name for name in get_time_zone_names() if "/" in name or name == "UTC")
