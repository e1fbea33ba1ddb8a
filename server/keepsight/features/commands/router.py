from uuid import UUID

from fastapi import APIRouter

from keepsight.api.dependencies import CurrentShare, CurrentUser, DatabaseSession, MemberDevice, OwnedDevice
from keepsight.features.commands import service
from keepsight.features.commands.schemas import CommandCreate, CommandRead, build_command_read

router = APIRouter(prefix="/devices/{device_id}/commands", tags=["commands"])


@router.get("")
def list_commands(device: MemberDevice, session: DatabaseSession) -> list[CommandRead]:
    return [build_command_read(command) for command in service.list_commands(session, device=device)]


@router.post("", status_code=201)
def create_command(
    share: CurrentShare, user: CurrentUser, body: CommandCreate, session: DatabaseSession
) -> CommandRead:
    return build_command_read(service.request_command(session, share=share, sender=user, request=body))


@router.post("/{command_id}/cancel")
def cancel_command(device: OwnedDevice, command_id: UUID, session: DatabaseSession) -> CommandRead:
    return build_command_read(service.cancel_command(session, device=device, command_id=command_id))
