import uuid

from keepsight.config import get_settings
from tests.support.audio import create_audio_file


def get_thread(account, kind="deviceChat"):
    (thread,) = [thread for thread in account.get("/threads").json() if thread["kind"] == kind]
    return thread


def post_text(account, thread, body="Hello", *, message_id=None):
    fields = {"id": (None, str(message_id or uuid.uuid4())), "body": (None, body)}
    return account.post(f"/threads/{thread['id']}/messages", files=fields)


def post_audio(account, thread, content=None, *, message_id=None):
    audio = ("clip.m4a", create_audio_file("m4a", 2) if content is None else content, "audio/mp4")
    fields = {"id": (None, str(message_id or uuid.uuid4())), "audio": audio}
    return account.post(f"/threads/{thread['id']}/messages", files=fields)


def list_messages(account, thread):
    return account.get(f"/threads/{thread['id']}/messages").json()["items"]


def list_media_files():
    return [path for path in get_settings().media_directory.rglob("*") if path.is_file()]
