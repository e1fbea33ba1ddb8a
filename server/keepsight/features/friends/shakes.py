"""Matches the shakes of two watches by time and location."""

from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from keepsight.clock import get_current_time
from keepsight.features.devices.models import Device
from keepsight.features.friends.models import PendingShake
from keepsight.features.friends.watch_friends import lock_watch_links, pair_watches
from keepsight.features.ingest.fix_quality import accept_fix
from keepsight.features.ingest.requests import Shake
from keepsight.geometry import compute_distance_m

PAIRING_WINDOW = timedelta(seconds=15)
MAX_PAIRING_DISTANCE_M = 100
MAX_FIX_AGE = timedelta(minutes=2)


def record_shake(session: Session, *, device: Device, request: Shake) -> None:
    """Pair `device` with the watch that shook last at its location, or else store the shake."""
    shake = _build_pending_shake(device, request)
    lock_watch_links(session)
    session.execute(delete(PendingShake).filter_by(device_id=device.id))
    candidates = session.scalars(
        select(PendingShake)
        .where(PendingShake.received_at >= shake.received_at - PAIRING_WINDOW)
        .order_by(PendingShake.received_at.desc())
    )
    match = next((candidate for candidate in candidates.all() if _is_same_location(shake, candidate)), None)
    if match is None:
        session.add(shake)
        return
    session.execute(delete(PendingShake).filter_by(device_id=match.device_id))
    pair_watches(session, first=session.get_one(Device, match.device_id), second=device)


def delete_expired_shakes(session: Session) -> None:
    session.execute(delete(PendingShake).where(PendingShake.received_at < get_current_time() - PAIRING_WINDOW))


def _build_pending_shake(device: Device, request: Shake) -> PendingShake:
    now = get_current_time()
    shake = PendingShake(device_id=device.id, received_at=now, network_ids=sorted(request.network_ids))
    accepted = accept_fix(request.fix, received_at=now) if request.fix else None
    # Indoors a watch may repeat an old fix, which does not tell where it is now.
    if accepted and now - accepted.ts <= MAX_FIX_AGE:
        shake.lat, shake.lon = accepted.fix.lat, accepted.fix.lon
    return shake


def _is_same_location(first: PendingShake, second: PendingShake) -> bool:
    """Two fixes take precedence over a shared network, because one cell can cover several kilometers."""
    if first.lat is None or first.lon is None or second.lat is None or second.lon is None:
        return not set(first.network_ids).isdisjoint(second.network_ids)
    return compute_distance_m(first.lat, first.lon, second.lat, second.lon) <= MAX_PAIRING_DISTANCE_M
