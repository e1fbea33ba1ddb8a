from typing import Annotated

from fastapi import APIRouter, Query
from pydantic import AwareDatetime

from keepsight.api.dependencies import DatabaseSession, MemberDevice
from keepsight.features.positions import service
from keepsight.features.positions.schemas import PositionRead

router = APIRouter(prefix="/devices/{device_id}", tags=["positions"])

PeriodStart = Annotated[AwareDatetime, Query(alias="from")]
PeriodEnd = Annotated[AwareDatetime, Query(alias="to")]


@router.get("/positions")
def list_positions(
    device: MemberDevice, start: PeriodStart, end: PeriodEnd, session: DatabaseSession
) -> list[PositionRead]:
    return service.list_positions(session, device_id=device.id, start=start, end=end)
