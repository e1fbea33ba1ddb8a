from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from keepsight.api.dependencies import CurrentShare, CurrentUser, DatabaseSession, OwnedDevice
from keepsight.features.devices.schemas import DeviceRead
from keepsight.features.devices.status import build_device_read
from keepsight.features.sharing import access_requests, invites, members
from keepsight.features.sharing.models import AccessRequest, Invite
from keepsight.features.sharing.schemas import (
    AccessRequestCreate,
    AccessRequestRead,
    InviteCreate,
    InviteRead,
    ReceivedInviteRead,
    ShareRead,
    SharingSummaryRead,
)

router = APIRouter(tags=["sharing"])


def get_received_invite(invite_id: UUID, user: CurrentUser, session: DatabaseSession) -> Invite:
    return invites.load_received_invite(session, invite_id=invite_id, user=user)


def get_received_request(request_id: UUID, user: CurrentUser, session: DatabaseSession) -> AccessRequest:
    return access_requests.load_access_request(session, request_id=request_id, owner=user)


ReceivedInvite = Annotated[Invite, Depends(get_received_invite)]
ReceivedRequest = Annotated[AccessRequest, Depends(get_received_request)]


@router.get("/sharing-summaries")
def list_sharing_summaries(user: CurrentUser, session: DatabaseSession) -> list[SharingSummaryRead]:
    """Return one summary per device that the caller owns."""
    return members.list_sharing_summaries(session, owner=user)


@router.get("/devices/{device_id}/shares")
def list_shares(share: CurrentShare, session: DatabaseSession) -> list[ShareRead]:
    return members.list_member_shares(session, reader_share=share)


@router.delete("/devices/{device_id}/shares/{user_id}", status_code=204)
def delete_share(share: CurrentShare, user_id: UUID, session: DatabaseSession) -> None:
    """The owner removes a viewer. A viewer leaves by passing their own id."""
    members.remove_member(session, caller_share=share, user_id=user_id)


@router.get("/devices/{device_id}/invites")
def list_device_invites(device: OwnedDevice, session: DatabaseSession) -> list[InviteRead]:
    return [InviteRead.model_validate(invite) for invite in invites.list_device_invites(session, device=device)]


@router.post("/devices/{device_id}/invites", status_code=201)
def create_invite(device: OwnedDevice, body: InviteCreate, session: DatabaseSession) -> InviteRead:
    return InviteRead.model_validate(invites.create_invite(session, device=device, address=body.email_or_phone))


@router.delete("/devices/{device_id}/invites/{invite_id}", status_code=204)
def withdraw_invite(device: OwnedDevice, invite_id: UUID, session: DatabaseSession) -> None:
    invites.delete_invite(session, device=device, invite_id=invite_id)


@router.get("/invites")
def list_received_invites(user: CurrentUser, session: DatabaseSession) -> list[ReceivedInviteRead]:
    received_invites = invites.list_received_invites(session, user=user)
    return [invites.build_received_invite(session, invite) for invite in received_invites]


@router.post("/invites/{invite_id}/accept")
def accept_invite(invite: ReceivedInvite, user: CurrentUser, session: DatabaseSession) -> DeviceRead:
    return build_device_read(members.admit_viewer(session, pending=invite, user=user))


@router.delete("/invites/{invite_id}", status_code=204)
def decline_invite(invite: ReceivedInvite, session: DatabaseSession) -> None:
    invites.delete_invite(session, device=invite.device, invite_id=invite.id)


@router.post("/access-requests", status_code=204)
def request_access(user: CurrentUser, body: AccessRequestCreate, session: DatabaseSession) -> None:
    """Answers 204 whether or not the IMEI is bound."""
    access_requests.request_access(session, user=user, imei=body.imei)


@router.get("/access-requests")
def list_access_requests(user: CurrentUser, session: DatabaseSession) -> list[AccessRequestRead]:
    """Return the open requests for the devices that the caller owns."""
    requests = access_requests.list_access_requests(session, owner=user)
    return [access_requests.build_access_request_read(request) for request in requests]


@router.post("/access-requests/{request_id}/approve", status_code=204)
def approve_access_request(request: ReceivedRequest, session: DatabaseSession) -> None:
    members.admit_viewer(session, pending=request, user=request.user)


@router.delete("/access-requests/{request_id}", status_code=204)
def decline_access_request(request: ReceivedRequest, session: DatabaseSession) -> None:
    session.delete(request)
