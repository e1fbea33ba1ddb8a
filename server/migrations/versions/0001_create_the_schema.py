"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "gateways",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("heartbeat_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gateways")),
    )
    op.create_table(
        "pending_purges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key_prefix", sa.Text(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_purges")),
    )
    op.create_table(
        "positions",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("ts", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("speed_kmh", sa.Double(), nullable=False),
        sa.Column("heading", sa.Integer(), nullable=False),
        sa.Column("accuracy_m", sa.Integer(), nullable=False),
        sa.Column(
            "source", sa.Enum("gps", "lbs", "wifi", name="positionsource", native_enum=False, length=32), nullable=False
        ),
        sa.Column(
            "status",
            sa.Enum("moving", "stopped", "ignitionOff", name="movementstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_late", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("device_id", "ts", name=op.f("pk_positions")),
        postgresql_partition_by="RANGE (ts)",
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("address", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("pet_discoverable", sa.Boolean(), nullable=False),
        sa.Column("units", sa.Enum("metric", "imperial", name="units", native_enum=False, length=32), nullable=False),
        sa.Column("muted_alarm_types", sa.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "hardware_units",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column(
            "protocol", sa.Enum("gt06", "watch", name="wireprotocol", native_enum=False, length=32), nullable=False
        ),
        sa.Column("wire_id", sa.Text(), nullable=False),
        sa.Column("imei", sa.Text(), nullable=True),
        sa.Column("declared_capabilities", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "command_dialect",
            sa.Enum("concox", "classic", name="commanddialect", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("gateway_id", sa.Uuid(), nullable=True),
        sa.Column("connection_id", sa.Uuid(), nullable=False),
        sa.Column("connected_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["gateway_id"], ["gateways.id"], name=op.f("fk_hardware_units_gateway_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_hardware_units")),
    )
    op.create_index(op.f("ix_hardware_units_gateway_id"), "hardware_units", ["gateway_id"], unique=False)
    op.create_index(op.f("ix_hardware_units_imei"), "hardware_units", ["imei"], unique=False)
    op.create_table(
        "pet_blocks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_owner_id", sa.Uuid(), nullable=False),
        sa.Column("pet_name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["blocked_owner_id"], ["users.id"], name=op.f("fk_pet_blocks_blocked_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_pet_blocks_owner_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pet_blocks")),
        sa.UniqueConstraint("owner_id", "blocked_owner_id", name=op.f("uq_pet_blocks_owner_id_blocked_owner_id")),
    )
    op.create_index(op.f("ix_pet_blocks_blocked_owner_id"), "pet_blocks", ["blocked_owner_id"], unique=False)
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("unit_id", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("imei", sa.Text(), nullable=False),
        sa.Column(
            "type", sa.Enum("vehicle", "watch", "pet", name="devicetype", native_enum=False, length=32), nullable=False
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sim_number", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("report_interval", sa.Integer(), nullable=False),
        sa.Column("overspeed_kmh", sa.Integer(), nullable=False),
        sa.Column("reject_unknown", sa.Boolean(), nullable=False),
        sa.Column("lost_mode_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_devices_owner_id")),
        sa.ForeignKeyConstraint(["unit_id"], ["hardware_units.id"], name=op.f("fk_devices_unit_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        sa.UniqueConstraint("unit_id", name=op.f("uq_devices_unit_id")),
    )
    op.create_index(op.f("ix_devices_owner_id"), "devices", ["owner_id"], unique=False)
    op.create_table(
        "access_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_access_requests_device_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_access_requests_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_access_requests")),
        sa.UniqueConstraint("device_id", "user_id", name=op.f("uq_access_requests_device_id_user_id")),
    )
    op.create_index(op.f("ix_access_requests_user_id"), "access_requests", ["user_id"], unique=False)
    op.create_table(
        "alarms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "fenceIn",
                "fenceOut",
                "overspeed",
                "vibration",
                "powerCut",
                "lowBattery",
                "sos",
                "schoolLate",
                "schoolArrive",
                "schoolLeave",
                "deviceOffline",
                name="alarmtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("ts", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lon", sa.Double(), nullable=True),
        sa.Column("fix_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("place_name", sa.Text(), nullable=True),
        sa.Column("speed_kmh", sa.Double(), nullable=True),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["device_id"], ["devices.id"], name=op.f("fk_alarms_device_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alarms")),
    )
    op.create_index(op.f("ix_alarms_device_id_ts_id"), "alarms", ["device_id", "ts", "id"], unique=False)
    op.create_index(
        op.f("ix_alarms_device_id_type_created_at"), "alarms", ["device_id", "type", "created_at"], unique=False
    )
    op.create_index(op.f("ix_alarms_device_id_type_ts_id"), "alarms", ["device_id", "type", "ts", "id"], unique=False)
    op.create_table(
        "battery_readings",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("ts", sa.DateTime(timezone=True), nullable=False),
        sa.Column("battery", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_battery_readings_device_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("device_id", "ts", name=op.f("pk_battery_readings")),
    )
    op.create_table(
        "class_slots",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("days", sa.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("start", sa.Text(), nullable=False),
        sa.Column("end", sa.Text(), nullable=False),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_class_slots_device_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_class_slots")),
    )
    op.create_index(op.f("ix_class_slots_device_id"), "class_slots", ["device_id"], unique=False)
    op.create_table(
        "come_home_clips",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("duration_ms", sa.Integer(), nullable=False),
        sa.Column("peaks", sa.ARRAY(sa.SmallInteger()), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_come_home_clips_device_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("device_id", name=op.f("pk_come_home_clips")),
    )
    op.create_table(
        "commands",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("unit_id", sa.Text(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.Column("sender_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "locate",
                "cutFuel",
                "restoreFuel",
                "arm",
                "disarm",
                "restart",
                "setInterval",
                "syncNumbers",
                "syncTimeZone",
                "classMode",
                "playRingtone",
                "sendText",
                "voice",
                "comeHome",
                "correct",
                "listen",
                "addFriend",
                "refuseFriend",
                "removeFriend",
                "relayFriendText",
                "reset",
                name="commandkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("params", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "state",
            sa.Enum("queued", "sent", "acked", "failed", "expired", name="commandstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ack_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "error",
            sa.Enum(
                "cancelled",
                "superseded",
                "rejected",
                "unsupported",
                "noFix",
                "tooFast",
                name="commanderror",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "hold_reason",
            sa.Enum("awaitingFix", "tooFast", "deferredByDevice", name="holdreason", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("reply_text", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["device_id"], ["devices.id"], name=op.f("fk_commands_device_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_commands_sender_id"), ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["unit_id"], ["hardware_units.id"], name=op.f("fk_commands_unit_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_commands")),
    )
    op.create_index(
        "ix_commands_deferred",
        "commands",
        ["device_id"],
        unique=False,
        postgresql_where=sa.text("hold_reason = 'deferredByDevice'"),
    )
    op.create_index(
        op.f("ix_commands_device_id_kind_sequence"), "commands", ["device_id", "kind", "sequence"], unique=False
    )
    op.create_index(
        "ix_commands_pending",
        "commands",
        ["unit_id"],
        unique=False,
        postgresql_where=sa.text("state IN ('queued', 'sent')"),
    )
    op.create_index(op.f("ix_commands_sender_id"), "commands", ["sender_id"], unique=False)
    op.create_table(
        "daily_stats",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("distance_km", sa.Double(), nullable=False),
        sa.Column("drive_min", sa.Integer(), nullable=False),
        sa.Column("max_speed", sa.Double(), nullable=False),
        sa.Column("alarm_count", sa.Integer(), nullable=False),
        sa.Column("min_battery", sa.Integer(), nullable=True),
        sa.Column("trip_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("input_count", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_daily_stats_device_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("device_id", "date", name=op.f("pk_daily_stats")),
    )
    op.create_table(
        "device_monitors",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("checked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("place_name", sa.Text(), nullable=True),
        sa.Column("place_entered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("place_left_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_device_monitors_device_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("device_id", name=op.f("pk_device_monitors")),
    )
    op.create_table(
        "device_shares",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Enum("owner", "viewer", name="role", native_enum=False, length=32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_device_shares_device_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_device_shares_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("device_id", "user_id", name=op.f("pk_device_shares")),
    )
    op.create_index(op.f("ix_device_shares_user_id"), "device_shares", ["user_id"], unique=False)
    op.create_table(
        "device_states",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("battery", sa.Integer(), nullable=True),
        sa.Column("signal", sa.Integer(), nullable=True),
        sa.Column("gps_fixed", sa.Boolean(), nullable=True),
        sa.Column("ignition_on", sa.Boolean(), nullable=True),
        sa.Column("ignition_reported_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("armed", sa.Boolean(), nullable=True),
        sa.Column("fuel_cut", sa.Boolean(), nullable=True),
        sa.Column("external_power", sa.Boolean(), nullable=True),
        sa.Column("fix_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("fix_received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_fix_time_estimated", sa.Boolean(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lon", sa.Double(), nullable=True),
        sa.Column("speed_kmh", sa.Double(), nullable=True),
        sa.Column("heading", sa.Integer(), nullable=True),
        sa.Column("accuracy_m", sa.Integer(), nullable=True),
        sa.Column(
            "source", sa.Enum("gps", "lbs", "wifi", name="positionsource", native_enum=False, length=32), nullable=True
        ),
        sa.Column(
            "status",
            sa.Enum("moving", "stopped", "ignitionOff", name="movementstatus", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("stale_stat_dates", sa.ARRAY(sa.Date()), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_device_states_device_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("device_id", name=op.f("pk_device_states")),
    )
    op.create_table(
        "fences",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "shape",
            sa.Enum("circle", "polygon", "rect", name="fenceshape", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("points", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("radius_m", sa.Integer(), nullable=True),
        sa.Column("on_enter", sa.Boolean(), nullable=False),
        sa.Column("on_exit", sa.Boolean(), nullable=False),
        sa.Column("schedule", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column(
            "presence",
            sa.Enum(
                "inside",
                "leaving",
                "outside",
                "entering",
                "assumedInside",
                "assumedLeaving",
                name="presence",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("crossed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["device_id"], ["devices.id"], name=op.f("fk_fences_device_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_fences")),
        sa.UniqueConstraint("sequence", name=op.f("uq_fences_sequence")),
    )
    op.create_index(op.f("ix_fences_device_id"), "fences", ["device_id"], unique=False)
    op.create_table(
        "friend_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("from_device_id", sa.Uuid(), nullable=False),
        sa.Column("to_device_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("pending", "accepted", "declined", name="friendstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "origin", sa.Enum("shake", "nearby", name="friendorigin", native_enum=False, length=32), nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["from_device_id"], ["devices.id"], name=op.f("fk_friend_links_from_device_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["to_device_id"], ["devices.id"], name=op.f("fk_friend_links_to_device_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_friend_links")),
        sa.UniqueConstraint("from_device_id", "to_device_id", name=op.f("uq_friend_links_from_device_id_to_device_id")),
    )
    op.create_index(op.f("ix_friend_links_to_device_id"), "friend_links", ["to_device_id"], unique=False)
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["device_id"], ["devices.id"], name=op.f("fk_invites_device_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
        sa.UniqueConstraint("device_id", "address", name=op.f("uq_invites_device_id_address")),
    )
    op.create_index(op.f("ix_invites_address"), "invites", ["address"], unique=False)
    op.create_table(
        "listen_leases",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("command_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_listen_leases_device_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("device_id", name=op.f("pk_listen_leases")),
    )
    op.create_table(
        "pending_shakes",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lon", sa.Double(), nullable=True),
        sa.Column("network_ids", sa.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_pending_shakes_device_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("device_id", name=op.f("pk_pending_shakes")),
    )
    op.create_table(
        "pet_cells",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("cell_id", sa.BigInteger(), nullable=False),
        sa.Column("south", sa.Double(), nullable=False),
        sa.Column("north", sa.Double(), nullable=False),
        sa.Column("west", sa.Double(), nullable=False),
        sa.Column("east", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(["device_id"], ["devices.id"], name=op.f("fk_pet_cells_device_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("device_id", name=op.f("pk_pet_cells")),
    )
    op.create_index(op.f("ix_pet_cells_cell_id"), "pet_cells", ["cell_id"], unique=False)
    op.create_table(
        "pet_profiles",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("species", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_pet_profiles_device_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("device_id", name=op.f("pk_pet_profiles")),
    )
    op.create_table(
        "phone_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("authorized", "contact", name="phoneentrykind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_phone_entries_device_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_phone_entries")),
        sa.UniqueConstraint("device_id", "number", name=op.f("uq_phone_entries_device_id_number")),
    )
    op.create_table(
        "school_guards",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("home_lat", sa.Double(), nullable=False),
        sa.Column("home_lon", sa.Double(), nullable=False),
        sa.Column("school_lat", sa.Double(), nullable=False),
        sa.Column("school_lon", sa.Double(), nullable=False),
        sa.Column("start", sa.Text(), nullable=False),
        sa.Column("end", sa.Text(), nullable=False),
        sa.Column("days", sa.ARRAY(sa.Integer()), nullable=False),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("skipped_date", sa.Date(), nullable=True),
        sa.Column("holiday_start", sa.Date(), nullable=True),
        sa.Column("holiday_end", sa.Date(), nullable=True),
        sa.Column("monitored_since", sa.DateTime(timezone=True), nullable=False),
        sa.Column("late_alarm_date", sa.Date(), nullable=True),
        sa.Column("fix_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "home_presence",
            sa.Enum(
                "inside",
                "leaving",
                "outside",
                "entering",
                "assumedInside",
                "assumedLeaving",
                name="presence",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("home_crossed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "school_presence",
            sa.Enum(
                "inside",
                "leaving",
                "outside",
                "entering",
                "assumedInside",
                "assumedLeaving",
                name="presence",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("school_crossed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("progress_date", sa.Date(), nullable=True),
        sa.Column("left_home_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("arrived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("left_school_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("returned_home_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_school_guards_device_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("device_id", name=op.f("pk_school_guards")),
    )
    op.create_table(
        "threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind", sa.Enum("deviceChat", "petFriend", name="threadkind", native_enum=False, length=32), nullable=False
        ),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("peer_device_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["device_id"], ["devices.id"], name=op.f("fk_threads_device_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["peer_device_id"], ["devices.id"], name=op.f("fk_threads_peer_device_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_threads")),
        sa.UniqueConstraint("device_id", "peer_device_id", name=op.f("uq_threads_device_id_peer_device_id")),
    )
    op.create_index(op.f("ix_threads_peer_device_id"), "threads", ["peer_device_id"], unique=False)
    op.create_table(
        "alarm_notifications",
        sa.Column("alarm_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["alarm_id"], ["alarms.id"], name=op.f("fk_alarm_notifications_alarm_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["device_id", "user_id"],
            ["device_shares.device_id", "device_shares.user_id"],
            name=op.f("fk_alarm_notifications_device_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("alarm_id", "user_id", name=op.f("pk_alarm_notifications")),
    )
    op.create_index(
        op.f("ix_alarm_notifications_device_id_user_id"), "alarm_notifications", ["device_id", "user_id"], unique=False
    )
    op.create_index(
        op.f("ix_alarm_notifications_sent_at_due_at"), "alarm_notifications", ["sent_at", "due_at"], unique=False
    )
    op.create_table(
        "messages",
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=True),
        sa.Column("kind", sa.Enum("voice", "text", name="messagekind", native_enum=False, length=32), nullable=False),
        sa.Column("body", sa.Text(), nullable=True),
        sa.Column("duration_ms", sa.Integer(), nullable=True),
        sa.Column("peaks", sa.ARRAY(sa.SmallInteger()), nullable=True),
        sa.Column("ts", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "state",
            sa.Enum("sent", "delivered", "failed", name="messagestate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("command_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["command_id"], ["commands.id"], name=op.f("fk_messages_command_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["thread_id"], ["threads.id"], name=op.f("fk_messages_thread_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("thread_id", "id", name=op.f("pk_messages")),
    )
    op.create_index(op.f("ix_messages_command_id"), "messages", ["command_id"], unique=False)
    op.create_index(op.f("ix_messages_sender_id"), "messages", ["sender_id"], unique=False)
    op.create_index(op.f("ix_messages_thread_id_sequence"), "messages", ["thread_id", "sequence"], unique=False)
    op.create_table(
        "read_markers",
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_read_markers_thread_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_read_markers_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("thread_id", "user_id", name=op.f("pk_read_markers")),
    )
    op.create_index(op.f("ix_read_markers_user_id"), "read_markers", ["user_id"], unique=False)
    op.create_table(
        "unread_alarms",
        sa.Column("alarm_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "fenceIn",
                "fenceOut",
                "overspeed",
                "vibration",
                "powerCut",
                "lowBattery",
                "sos",
                "schoolLate",
                "schoolArrive",
                "schoolLeave",
                "deviceOffline",
                name="alarmtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("ts", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["alarm_id"], ["alarms.id"], name=op.f("fk_unread_alarms_alarm_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["device_id", "user_id"],
            ["device_shares.device_id", "device_shares.user_id"],
            name=op.f("fk_unread_alarms_device_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("alarm_id", "user_id", name=op.f("pk_unread_alarms")),
    )
    op.create_index(op.f("ix_unread_alarms_user_id_device_id"), "unread_alarms", ["user_id", "device_id"], unique=False)
    op.create_index(op.f("ix_unread_alarms_user_id_type_ts"), "unread_alarms", ["user_id", "type", "ts"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_unread_alarms_user_id_type_ts"), table_name="unread_alarms")
    op.drop_index(op.f("ix_unread_alarms_user_id_device_id"), table_name="unread_alarms")
    op.drop_table("unread_alarms")
    op.drop_index(op.f("ix_read_markers_user_id"), table_name="read_markers")
    op.drop_table("read_markers")
    op.drop_index(op.f("ix_messages_thread_id_sequence"), table_name="messages")
    op.drop_index(op.f("ix_messages_sender_id"), table_name="messages")
    op.drop_index(op.f("ix_messages_command_id"), table_name="messages")
    op.drop_table("messages")
    op.drop_index(op.f("ix_alarm_notifications_sent_at_due_at"), table_name="alarm_notifications")
    op.drop_index(op.f("ix_alarm_notifications_device_id_user_id"), table_name="alarm_notifications")
    op.drop_table("alarm_notifications")
    op.drop_index(op.f("ix_threads_peer_device_id"), table_name="threads")
    op.drop_table("threads")
    op.drop_table("school_guards")
    op.drop_table("phone_entries")
    op.drop_table("pet_profiles")
    op.drop_index(op.f("ix_pet_cells_cell_id"), table_name="pet_cells")
    op.drop_table("pet_cells")
    op.drop_table("pending_shakes")
    op.drop_table("listen_leases")
    op.drop_index(op.f("ix_invites_address"), table_name="invites")
    op.drop_table("invites")
    op.drop_index(op.f("ix_friend_links_to_device_id"), table_name="friend_links")
    op.drop_table("friend_links")
    op.drop_index(op.f("ix_fences_device_id"), table_name="fences")
    op.drop_table("fences")
    op.drop_table("device_states")
    op.drop_index(op.f("ix_device_shares_user_id"), table_name="device_shares")
    op.drop_table("device_shares")
    op.drop_table("device_monitors")
    op.drop_table("daily_stats")
    op.drop_index(op.f("ix_commands_sender_id"), table_name="commands")
    op.drop_index("ix_commands_pending", table_name="commands", postgresql_where=sa.text("state IN ('queued', 'sent')"))
    op.drop_index(op.f("ix_commands_device_id_kind_sequence"), table_name="commands")
    op.drop_index(
        "ix_commands_deferred", table_name="commands", postgresql_where=sa.text("hold_reason = 'deferredByDevice'")
    )
    op.drop_table("commands")
    op.drop_table("come_home_clips")
    op.drop_index(op.f("ix_class_slots_device_id"), table_name="class_slots")
    op.drop_table("class_slots")
    op.drop_table("battery_readings")
    op.drop_index(op.f("ix_alarms_device_id_type_ts_id"), table_name="alarms")
    op.drop_index(op.f("ix_alarms_device_id_type_created_at"), table_name="alarms")
    op.drop_index(op.f("ix_alarms_device_id_ts_id"), table_name="alarms")
    op.drop_table("alarms")
    op.drop_index(op.f("ix_access_requests_user_id"), table_name="access_requests")
    op.drop_table("access_requests")
    op.drop_index(op.f("ix_devices_owner_id"), table_name="devices")
    op.drop_table("devices")
    op.drop_index(op.f("ix_pet_blocks_blocked_owner_id"), table_name="pet_blocks")
    op.drop_table("pet_blocks")
    op.drop_index(op.f("ix_hardware_units_imei"), table_name="hardware_units")
    op.drop_index(op.f("ix_hardware_units_gateway_id"), table_name="hardware_units")
    op.drop_table("hardware_units")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("users")
    op.drop_table("sign_in_codes")
    op.drop_table("positions")
    op.drop_table("pending_purges")
    op.drop_table("gateways")
