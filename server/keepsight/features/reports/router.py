from datetime import date
from typing import Annotated

from fastapi import APIRouter, Query

from keepsight.api.dependencies import DatabaseSession, MemberDevice
from keepsight.features.reports import service
from keepsight.features.reports.schemas import ReportRange, ReportRead

router = APIRouter(prefix="/devices/{device_id}", tags=["reports"])


@router.get("/reports")
def get_report(
    device: MemberDevice,
    report_range: Annotated[ReportRange, Query(alias="range")],
    day: Annotated[date, Query(alias="date")],
    session: DatabaseSession,
) -> ReportRead:
    return service.build_report(session, device=device, report_range=report_range, day=day)
