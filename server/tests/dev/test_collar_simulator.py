"""The collar's extensions, against a bare TCP listener in place of the gateway."""

import asyncio
import io
import itertools
import time
from array import array

import av
import pytest

from dev.simulators import CollarSimulator
from dev.simulators.audio import AMR_FILE_HEADER
from dev.simulators.watch_frames import encode_frame, read_frame, unescape_audio


async def exchange_frames(command, *, reply_prefix, reply_count=1, tone_frequency_hz=440):
    """Send `command` to a new collar, and return the first frames that start with `reply_prefix`."""
    connections = asyncio.Queue()
    server = await asyncio.start_server(lambda *streams: connections.put_nowait(streams), "127.0.0.1", 0)
    port = server.sockets[0].getsockname()[1]
    async with asyncio.timeout(15), server, CollarSimulator("869900010000033", host="127.0.0.1", port=port) as collar:
        collar.tone_frequency_hz = tone_frequency_hz
        reader, writer = await connections.get()
        writer.write(encode_frame(collar.wire_id, command.encode()))
        replies = []
        while len(replies) < reply_count:
            if (content := await read_frame(reader)).startswith(reply_prefix):
                replies.append(content)
        writer.close()
    return replies


@pytest.mark.parametrize(("deadline_offset_s", "expected_reply"), [(10, b"CORRECT,1"), (-1, b"CORRECT,0")])
def test_correction_is_applied_only_before_its_deadline(deadline_offset_s, expected_reply):
    command = f"CORRECT,3,{int(time.time()) + deadline_offset_s}"

    assert asyncio.run(exchange_frames(command, reply_prefix=b"CORRECT")) == [expected_reply]


def test_listen_streams_the_set_frequency():
    frames = asyncio.run(exchange_frames("LISTEN,2", reply_prefix=b"AUDIO", reply_count=6, tone_frequency_hz=600))

    amr_file = AMR_FILE_HEADER + b"".join(unescape_audio(frame.split(b",", 2)[2]) for frame in frames)
    with av.open(io.BytesIO(amr_file), format="amr") as container:
        pcm = b"".join(bytes(frame.planes[0])[: 4 * frame.samples] for frame in container.decode(audio=0))
    last_second = array("f", pcm)[-8000:]
    cycle_count = sum(before < 0 <= after for before, after in itertools.pairwise(last_second))
    assert cycle_count == pytest.approx(600, abs=5)
