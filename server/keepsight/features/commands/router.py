from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from keepsight.api.dependencies import CurrentShare, CurrentUser, DatabaseSession, MemberDevice, OwnedDevice
from keepsight.features.commands import service
from keepsight.features.commands.models import CommandKind
from keepsight.features.commands.schemas import CommandCreate, CommandRead, CommandSummaryRead, build_command_read

router = APIRouter(tags=["commands"])


@router.get("/commands/pending")
def list_pending_commands(user: CurrentUser, session: DatabaseSession) -> list[CommandRead]:
    return [build_command_read(command) for command in service.list_pending_commands(session, sender=user)]


@router.get("/devices/{device_id}/commands")
def list_commands(
    device: MemberDevice, session: DatabaseSession, kind: Annotated[list[CommandKind] | None, Query()] = None
) -> list[CommandRead]:
    return [build_command_read(command) for command in service.list_commands(session, device=device, kinds=kind or ())]


@router.get("/devices/{device_id}/commands/summary")
def get_command_summary(device: MemberDevice, session: DatabaseSession) -> CommandSummaryRead:
    return service.build_command_summary(session, device=device)


@router.post("/devices/{device_id}/commands", status_code=201)
def create_command(
    share: CurrentShare, user: CurrentUser, body: CommandCreate, session: DatabaseSession
) -> CommandRead:
    return build_command_read(service.request_command(session, share=share, sender=user, request=body))


@router.post("/devices/{device_id}/commands/{command_id}/cancel")
def cancel_command(device: OwnedDevice, command_id: UUID, session: DatabaseSession) -> CommandRead:
    return build_command_read(service.cancel_command(session, device=device, command_id=command_id))
