"""A signed-in user of a deployment, and simulators that keep sending to it."""

import asyncio
import itertools
from collections import deque
from contextlib import ExitStack, contextmanager, suppress

import httpx2
from anyio.from_thread import start_blocking_portal

from benchmarks.deployment import HOST, poll_until
from dev.simulators import CollarSimulator, TrackerSimulator, WatchSimulator, gt06_frames, watch_frames
from tests.support.factories import create_imei

CLIP_DURATIONS_MS = range(1000, 7000, 100)
CLIP_INTERVAL_S = 1


def create_reader(data):
    reader = asyncio.StreamReader()
    reader.feed_data(data)
    return reader


class RecordingTracker(TrackerSimulator):
    """Records the alarms that the gateway acknowledged. The acks of one connection arrive in order."""

    def __init__(self, imei, **options):
        super().__init__(imei, **options)
        self.acknowledged_alarm_types = []
        self._unacknowledged = deque()

    def set_port(self, port):
        self._address = (HOST, port)

    def raise_alarm(self, alarm_type):
        self._unacknowledged.append(alarm_type)
        super().raise_alarm(alarm_type)

    def _send_greeting(self):
        self._unacknowledged.clear()
        super()._send_greeting()

    async def _receive_frame(self, reader):
        frame = await gt06_frames.read_frame(reader)
        if frame.type == gt06_frames.CONCOX_ALARM:
            self.acknowledged_alarm_types.append(self._unacknowledged.popleft())
        await super()._receive_frame(create_reader(gt06_frames.encode_frame(*frame, serial=1)))


class RecordingWatch(WatchSimulator):
    """Records the durations of the clips that the gateway acknowledged."""

    def __init__(self, imei, **options):
        super().__init__(imei, **options)
        self.acknowledged_durations_ms = []
        self._unacknowledged = deque()

    async def send_clips(self):
        for duration_ms in CLIP_DURATIONS_MS:
            self._unacknowledged.append(duration_ms)
            self.send_voice(duration_ms / 1000)
            await asyncio.sleep(CLIP_INTERVAL_S)
            while self._unacknowledged:
                await asyncio.sleep(0.05)

    def _send_greeting(self):
        self._unacknowledged.clear()
        super()._send_greeting()

    async def _receive_frame(self, reader):
        content = await watch_frames.read_frame(reader)
        if content in (b"TK,0", b"TK,1"):
            duration_ms = self._unacknowledged.popleft()
            if content == b"TK,1":
                self.acknowledged_durations_ms.append(duration_ms)
        await super()._receive_frame(create_reader(watch_frames.encode_frame(self.wire_id, content)))


async def report_every_second(simulator):
    while True:
        await simulator.report_position()


class LiveFleet:
    def __init__(self, deployment, portal, client, stack):
        self.deployment = deployment
        self.portal = portal
        self.client = client
        self.paths = {}
        self._stack = stack
        self.tracker = self._bind_simulator(RecordingTracker, "vehicle", deployment.gt06_port)
        self.watch = self._bind_simulator(RecordingWatch, "watch", deployment.watch_port)
        self.collar = self._bind_simulator(CollarSimulator, "pet", deployment.watch_port)

    def get_json(self, path, **params):
        """Repeat the request until the API answers it."""

        def get_response():
            with suppress(httpx2.TransportError):
                response = self.client.get(path, params=params)
                return response if response.is_success else None

        return poll_until(get_response).json()

    def get_device(self, simulator):
        return self.get_json(self.paths[simulator])

    def list_alarm_types(self, simulator):
        page = self.get_json("/alarms", deviceId=self.get_device(simulator)["id"])
        return [alarm["type"] for alarm in reversed(page["items"])]

    def send_command(self, simulator, kind, *, api_port=None, **params):
        url = f"http://{HOST}:{api_port or self.deployment.api_port}{self.paths[simulator]}/commands"
        return self.client.post(url, json={"kind": kind, "params": params}).raise_for_status().json()["id"]

    def wait_for_ack(self, simulator, command_id):
        def is_acked():
            commands = self.get_json(f"{self.paths[simulator]}/commands")
            return any(command["id"] == command_id and command["state"] == "acked" for command in commands)

        poll_until(is_acked)

    def _bind_simulator(self, simulator_class, device_type, port):
        simulator = simulator_class(create_imei(), host=HOST, port=port)
        self._stack.enter_context(self.portal.wrap_async_context_manager(simulator))
        self._stack.callback(self.portal.start_task_soon(report_every_second, simulator).cancel)
        body = {"imei": simulator.imei, "type": device_type, "name": "Unit", "simNumber": "+4915112345678"}
        device_id = poll_until(lambda: self.client.post("/devices", json=body).json().get("id"))
        self.paths[simulator] = f"/devices/{device_id}"
        return simulator


account_numbers = itertools.count()


def sign_in(client, inbox):
    address = f"user{next(account_numbers)}@example.com"
    client.post("/auth/code", json={"emailOrPhone": address}).raise_for_status()
    code = inbox.messages[-1].get_content()[:6]
    response = client.post("/auth/verify", json={"emailOrPhone": address, "code": code}).raise_for_status()
    client.headers["Authorization"] = f"Bearer {response.json()['token']}"


@contextmanager
def run_live_fleet(deployment, inbox):
    with ExitStack() as stack:
        base_url = f"http://{HOST}:{deployment.api_port}"
        limits = httpx2.Limits(max_keepalive_connections=0)
        client = stack.enter_context(httpx2.Client(base_url=base_url, timeout=60, limits=limits, trust_env=False))
        sign_in(client, inbox)
        yield LiveFleet(deployment, stack.enter_context(start_blocking_portal()), client, stack)
