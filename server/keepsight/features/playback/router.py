from fastapi import APIRouter, Response

from keepsight.api.dependencies import DatabaseSession, MemberDevice
from keepsight.features.playback import service
from keepsight.features.playback.gpx import GPX_MEDIA_TYPE
from keepsight.features.playback.schemas import TimelineRead
from keepsight.features.positions.router import PeriodEnd, PeriodStart

router = APIRouter(prefix="/devices/{device_id}", tags=["playback"])


@router.get("/timeline")
def get_timeline(device: MemberDevice, start: PeriodStart, end: PeriodEnd, session: DatabaseSession) -> TimelineRead:
    return service.build_timeline(session, device=device, start=start, end=end)


@router.get(
    "/gpx", response_class=Response, responses={200: {"content": {GPX_MEDIA_TYPE: {"schema": {"type": "string"}}}}}
)
def export_gpx(device: MemberDevice, start: PeriodStart, end: PeriodEnd, session: DatabaseSession) -> Response:
    return Response(service.export_gpx(session, device=device, start=start, end=end), media_type=GPX_MEDIA_TYPE)
