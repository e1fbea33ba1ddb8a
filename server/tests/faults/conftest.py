import pytest

from tests.support.live_fleet import run_live_fleet
from tests.support.processes import run_production_processes
from tests.support.smtp import run_smtp_server


@pytest.fixture(scope="session")
def inbox():
    with run_smtp_server() as inbox:
        yield inbox


@pytest.fixture(scope="session")
def deployment(tmp_path_factory, inbox):
    """Shared, because it is slow to start. A test restores the set of running processes."""
    with run_production_processes(tmp_path_factory.mktemp("deployment"), smtp_url=inbox.url) as deployment:
        yield deployment


@pytest.fixture
def fleet(deployment, inbox):
    with run_live_fleet(deployment, inbox) as fleet:
        yield fleet
