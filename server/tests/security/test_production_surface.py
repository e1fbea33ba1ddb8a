"""The production processes need their secrets, and offer nothing from dev/."""

import os
import subprocess
import sys

import httpx2
import pytest
from fastapi.routing import iter_route_contexts

from benchmarks.deployment import SERVER_DIRECTORY
from dev.api.app import dev_router
from tests.support.processes import run_production_processes
from tests.support.smtp import run_smtp_server

EXIT_TIMEOUT_S = 120
PROCESS_NAMES = ["migrate", "api", "gateway", "worker", "scheduler"]
REQUIRED_VARIABLES = ["DATABASE_URL", "REDIS_URL", "JWT_SECRET", "SMTP_URL", "MAIL_FROM", "MEDIA_DIRECTORY"]


def run_process(name, environment):
    command = [sys.executable, "-m", "keepsight", name]
    return subprocess.run(
        command, cwd=SERVER_DIRECTORY, env=environment, capture_output=True, text=True, timeout=EXIT_TIMEOUT_S
    )


@pytest.fixture(scope="module")
def http_client(tmp_path_factory):
    directory = tmp_path_factory.mktemp("deployment")
    with (
        run_smtp_server() as inbox,
        run_production_processes(directory, smtp_url=inbox.url, process_names=("api", "gateway")) as deployment,
        httpx2.Client(base_url=f"http://127.0.0.1:{deployment.api_port}", timeout=30, trust_env=False) as client,
    ):
        yield client


@pytest.mark.parametrize("process_name", PROCESS_NAMES)
def test_process_names_each_missing_variable_and_exits(process_name):
    environment = {name: value for name, value in os.environ.items() if name not in REQUIRED_VARIABLES}

    result = run_process(process_name, environment)

    assert (result.returncode, [name for name in REQUIRED_VARIABLES if name not in result.stderr]) == (1, [])


def test_short_jwt_secret_is_refused_without_being_printed():
    secret = "s" * 31

    result = run_process("api", os.environ | {"JWT_SECRET": secret})

    assert (result.returncode, "JWT_SECRET" in result.stderr, secret in result.stderr) == (1, True, False)


def test_no_dev_route_is_served(http_client):
    routes = [(method, route.path) for route in iter_route_contexts(dev_router.routes) for method in route.methods]

    assert {http_client.request(method, path).status_code for method, path in routes} == {404}


def test_no_interactive_documentation_is_served(http_client):
    assert [http_client.get(path).status_code for path in ("/docs", "/redoc")] == [404, 404]


def test_no_browser_origin_is_allowed(http_client):
    response = http_client.get("/health", headers={"Origin": "http://localhost:8081"})

    assert "Access-Control-Allow-Origin" not in response.headers


@pytest.mark.parametrize("code", ["000000", "123456"])
def test_seeded_address_has_no_fixed_code(http_client, code):
    response = http_client.post("/auth/verify", json={"emailOrPhone": "owner@example.com", "code": code})

    assert response.status_code == 401
