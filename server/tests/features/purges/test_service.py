import pytest

from keepsight.config import get_settings
from keepsight.database import open_transaction
from keepsight.features.purges.service import schedule_directory_purge
from keepsight.features.purges.tasks import run_purges
from keepsight.integrations import get_integrations
from keepsight.jobs.timers import run_timer


@pytest.fixture
def media_directory(database):
    """Holds a regular file named `invalid`, whose purge as a directory fails."""
    get_integrations().storage.write_file("invalid", b"")
    return get_settings().media_directory


def schedule_purges(*key_prefixes):
    with open_transaction() as session:
        for key_prefix in key_prefixes:
            schedule_directory_purge(session, key_prefix=key_prefix)


def test_failed_purge_does_not_block_the_next_one(media_directory):
    get_integrations().storage.write_file("valid/clip.m4a", b"")
    schedule_purges("invalid")

    schedule_purges("valid")

    assert not (media_directory / "valid").exists()


def test_failed_purge_is_retried(media_directory):
    schedule_purges("invalid")
    (media_directory / "invalid").unlink()
    get_integrations().storage.write_file("invalid/clip.m4a", b"")

    run_timer(run_purges)

    assert not (media_directory / "invalid").exists()
