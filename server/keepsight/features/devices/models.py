from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, Date, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from keepsight.database import Base, CreationTime, UuidPrimaryKey
from keepsight.features.monitoring.models import DeviceMonitor
from keepsight.features.positions.models import MovementStatus, PositionSource
from keepsight.features.units.models import CommandDialect, HardwareUnit

DEFAULT_REPORT_INTERVAL_S = 60
DEFAULT_OVERSPEED_KMH = 120
LOST_MODE_REPORT_INTERVAL_S = 10


class DeviceType(StrEnum):
    VEHICLE = "vehicle"
    WATCH = "watch"
    PET = "pet"


class Role(StrEnum):
    OWNER = "owner"
    VIEWER = "viewer"


class DeviceState(Base):
    """What the hardware last reported. It is a separate row because every batch rewrites it."""

    __tablename__ = "device_states"

    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True)
    last_seen_at: Mapped[datetime]
    battery: Mapped[int | None]
    signal: Mapped[int | None]
    gps_fixed: Mapped[bool | None]
    ignition_on: Mapped[bool | None]
    ignition_reported_at: Mapped[datetime | None]
    armed: Mapped[bool | None]
    fuel_cut: Mapped[bool | None]
    external_power: Mapped[bool | None]

    fix_at: Mapped[datetime | None]
    fix_received_at: Mapped[datetime | None]
    is_fix_time_estimated: Mapped[bool] = mapped_column(default=False)
    lat: Mapped[float | None]
    lon: Mapped[float | None]
    speed_kmh: Mapped[float | None]
    heading: Mapped[int | None]
    accuracy_m: Mapped[int | None]
    source: Mapped[PositionSource | None]
    status: Mapped[MovementStatus | None]

    stale_stat_dates: Mapped[list[date]] = mapped_column(ARRAY(Date), default=list)
    """The local dates that got a fix or a battery reading after their statistics were computed."""


class Device(Base):
    """One owner's binding of a hardware unit. All history belongs to it."""

    __tablename__ = "devices"

    id: Mapped[UuidPrimaryKey]
    unit_id: Mapped[str] = mapped_column(ForeignKey("hardware_units.id"), unique=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    imei: Mapped[str]
    type: Mapped[DeviceType]
    name: Mapped[str]
    sim_number: Mapped[str]
    time_zone: Mapped[str]
    created_at: Mapped[CreationTime]
    report_interval: Mapped[int] = mapped_column(default=DEFAULT_REPORT_INTERVAL_S)
    overspeed_kmh: Mapped[int] = mapped_column(default=DEFAULT_OVERSPEED_KMH)
    reject_unknown: Mapped[bool] = mapped_column(default=False)
    lost_mode_until: Mapped[datetime | None]
    photo_id: Mapped[UUID | None]

    unit: Mapped[HardwareUnit] = relationship(lazy="joined", innerjoin=True)
    state: Mapped[DeviceState] = relationship(lazy="joined", innerjoin=True, passive_deletes="all")
    monitor: Mapped[DeviceMonitor] = relationship(lazy="joined", innerjoin=True, passive_deletes="all")

    @property
    def online(self) -> bool:
        return self.unit.online

    @property
    def command_dialect(self) -> CommandDialect:
        return self.unit.command_dialect

    @property
    def effective_report_interval_s(self) -> int:
        return LOST_MODE_REPORT_INTERVAL_S if self.lost_mode_until else self.report_interval


class DeviceShare(Base):
    """A user's membership of a device. The owner has one too."""

    __tablename__ = "device_shares"

    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True)
    role: Mapped[Role]
    created_at: Mapped[CreationTime]

    device: Mapped[Device] = relationship(lazy="joined", innerjoin=True)
