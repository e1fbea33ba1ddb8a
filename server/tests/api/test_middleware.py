import pytest

from tests.support.messages import get_thread, post_audio


def test_response_is_not_cacheable(owner):
    assert owner.get("/me").headers["Cache-Control"] == "no-store"


def test_route_keeps_its_own_cache_header(owner, watch):
    audio_url = post_audio(owner, get_thread(owner)).json()["audioUrl"]

    assert owner.get(audio_url).headers.get_list("Cache-Control") == ["private, no-store"]


@pytest.mark.parametrize("content", [b"x" * 65_537, iter([b"x" * 65_537])], ids=["declared length", "chunked"])
def test_oversized_json_body_names_the_limit(client, content):
    response = client.post("/auth/code", content=content)

    assert (response.status_code, response.json()) == (
        413,
        {"code": "request_entity_too_large", "message": "the request body exceeds max_body_size=65536 bytes"},
    )


def test_declared_length_is_refused_before_the_body_is_read(client):
    read_chunks = []

    def generate_body():
        read_chunks.append(b"{}")
        yield read_chunks[-1]

    response = client.post("/auth/code", content=generate_body(), headers={"Content-Length": "65537"})

    assert (response.status_code, read_chunks) == (413, [])


def test_oversized_upload_names_the_limit_of_its_route(owner, watch):
    response = post_audio(owner, get_thread(owner), bytes(2_200_000))

    assert response.json()["message"] == "the request body exceeds max_body_size=2097152 bytes"
