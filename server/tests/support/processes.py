"""Runs the production processes on loopback, with a database, a Redis key prefix and ports of their own."""

import os
import shutil
import socket
import subprocess
import sys
import uuid
from contextlib import ExitStack, contextmanager
from pathlib import Path

import psycopg
import redis
from sqlalchemy import make_url

from tests.support.gateway import wait_until
from tests.support.smtp import find_free_port

SERVER_DIRECTORY = Path(__file__).parents[2]
START_TIMEOUT_S = 120
STOP_TIMEOUT_S = 30


class Deployment:
    """A copy of the server without dev/ and tests/, so that no process can import them."""

    def __init__(self, directory, environment):
        self.directory = directory
        self.api_port, self.gt06_port, self.watch_port = (find_free_port() for _ in range(3))
        self._log_path = directory / "processes.log"
        self._environment = environment | {
            "API_PORT": str(self.api_port),
            "GT06_PORT": str(self.gt06_port),
            "WATCH_PORT": str(self.watch_port),
            "MEDIA_DIRECTORY": str(directory / "media"),
            "PYTHONPATH": "",
        }
        for name in ("keepsight", "migrations"):
            shutil.copytree(SERVER_DIRECTORY / name, directory / name)
        shutil.copy(SERVER_DIRECTORY / "alembic.ini", directory)

    def read_logs(self):
        return self._log_path.read_text()

    @contextmanager
    def run_process(self, name):
        command = [sys.executable, "-m", "keepsight", name]
        with self._log_path.open("a") as log:
            process = subprocess.Popen(command, cwd=self.directory, env=self._environment, stdout=log, stderr=log)
        try:
            yield process
        finally:
            process.terminate()
            try:
                process.wait(STOP_TIMEOUT_S)
            finally:
                process.kill()


def is_port_open(port):
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


@contextmanager
def create_stores():
    """Yield the environment variables of an empty database and an unused Redis key prefix."""
    name = f"keepsight_test_{uuid.uuid4().hex[:12]}"
    admin_url = os.environ.get("TEST_DATABASE_URL", "postgresql:///postgres")
    database_url = make_url(admin_url).set(database=name).render_as_string(hide_password=False)
    with psycopg.connect(admin_url, autocommit=True) as connection, redis.from_url(os.environ["REDIS_URL"]) as client:
        connection.execute(f"CREATE DATABASE {name}")
        try:
            yield {"DATABASE_URL": database_url, "REDIS_KEY_PREFIX": name}
        finally:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")
            for key in client.scan_iter(f"{name}:*", count=10_000):
                client.delete(key)


@contextmanager
def run_production_processes(directory, *, smtp_url, process_names=("api", "gateway", "worker", "scheduler")):
    """Migrate, start `process_names`, and yield the Deployment once the API and the gateway listen."""
    with create_stores() as store_variables, ExitStack() as stack:
        deployment = Deployment(directory, os.environ | store_variables | {"SMTP_URL": smtp_url})
        with deployment.run_process("migrate") as migration:
            assert migration.wait(START_TIMEOUT_S) == 0, deployment.read_logs()
        processes = [stack.enter_context(deployment.run_process(name)) for name in process_names]

        def are_ports_open():
            assert all(process.poll() is None for process in processes), deployment.read_logs()
            return is_port_open(deployment.api_port) and is_port_open(deployment.watch_port)

        wait_until(are_ports_open, timeout_s=START_TIMEOUT_S)
        yield deployment
