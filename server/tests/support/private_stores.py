"""PostgreSQL and Redis servers that one test owns and may therefore restart."""

import os
import shutil
import subprocess
import tempfile
from contextlib import contextmanager
from pathlib import Path

from benchmarks.deployment import HOST, find_free_port, is_port_open, poll_until

UNPRIVILEGED_USER = "nobody"


def find_postgresql_program(name):
    if path := shutil.which(name):
        return path
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip()) / name


class PrivatePostgresql:
    def __init__(self, directory):
        self._directory = directory
        self._port = find_free_port()
        self.url = f"postgresql://keepsight@{HOST}:{self._port}/postgres"
        # PostgreSQL refuses to run as root.
        self._user = UNPRIVILEGED_USER if os.geteuid() == 0 else None
        if self._user:
            shutil.chown(directory, self._user)
        self._run_program(
            "initdb", "--username=keepsight", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync"
        )

    def start(self):
        options = f"-c port={self._port} -c listen_addresses={HOST} -c unix_socket_directories=''"
        self._run_program("pg_ctl", "start", "--wait", "--timeout=120", "--log=server.log", f"--options={options}")

    def stop(self):
        """Stop without a checkpoint, so that the next start recovers from the write-ahead log."""
        if (self._directory / "data" / "postmaster.pid").exists():
            self._run_program("pg_ctl", "stop", "--wait", "--mode=immediate")

    def _run_program(self, name, *arguments):
        command = [find_postgresql_program(name), *arguments, "--pgdata=data"]
        subprocess.run(command, cwd=self._directory, user=self._user, check=True)


class PrivateRedis:
    """It persists nothing, so every start is empty."""

    def __init__(self, directory):
        self._directory = directory
        self._port = find_free_port()
        self.url = f"redis://{HOST}:{self._port}/0"

    def start(self):
        command = ["redis-server", "--bind", HOST, "--port", str(self._port), "--save", "", "--loglevel", "warning"]
        self._process = subprocess.Popen(command, cwd=self._directory)
        poll_until(lambda: is_port_open(self._port))

    def stop(self):
        self._process.kill()
        self._process.wait()


@contextmanager
def run_private_server(server_class):
    # The unprivileged user cannot enter pytest's temporary directories.
    with tempfile.TemporaryDirectory(prefix="keepsight_test_") as directory:
        server = server_class(Path(directory))
        server.start()
        try:
            yield server
        finally:
            server.stop()
