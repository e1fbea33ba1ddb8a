"""Creates and inspects audio files, independently of the code under test."""

import io
import math
import wave
from array import array
from functools import cache
from itertools import pairwise

import av

ENCODINGS = {
    "m4a": ("ipod", "aac", 44_100),
    "webm": ("webm", "libopus", 48_000),
    "amr": ("amr", "libopencore_amrnb", 8000),
    "flac": ("flac", "flac", 16_000),
}
WAV_SAMPLE_RATE_HZ = 8000


def create_tone(duration_s, *, frequency_hz=440, amplitude=12_000):
    step = 2 * math.pi * frequency_hz / WAV_SAMPLE_RATE_HZ
    sample_count = round(duration_s * WAV_SAMPLE_RATE_HZ)
    return array("h", (round(amplitude * math.sin(index * step)) for index in range(sample_count))).tobytes()


def create_wav(pcm, *, sample_rate_hz=WAV_SAMPLE_RATE_HZ):
    output = io.BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setparams((1, 2, sample_rate_hz, 0, "NONE", ""))
        writer.writeframes(pcm)
    return output.getvalue()


@cache
def create_audio_file(extension, duration_s, *, frequency_hz=440):
    wav_file = create_wav(create_tone(duration_s, frequency_hz=frequency_hz))
    if extension == "wav":
        return wav_file
    format_name, codec_name, sample_rate_hz = ENCODINGS[extension]
    output = io.BytesIO()
    with av.open(io.BytesIO(wav_file)) as source, av.open(output, "w", format=format_name) as container:
        stream = container.add_stream(codec_name, rate=sample_rate_hz, layout="mono")
        for frame in [*source.decode(audio=0), None]:
            container.mux(stream.encode(frame))
    return output.getvalue()


def inspect_audio_file(content):
    """Return the codec name, the duration in seconds and the frequency of the tone in `content`."""
    resampler = av.AudioResampler(format="s16", layout="mono", rate=WAV_SAMPLE_RATE_HZ)
    samples = array("h")
    with av.open(io.BytesIO(content)) as container:
        codec_name = container.streams.audio[0].codec_context.name
        for frame in [*container.decode(audio=0), None]:
            for resampled in resampler.resample(frame):
                samples.frombytes(bytes(resampled.planes[0])[: resampled.samples * 2])
    duration_s = len(samples) / WAV_SAMPLE_RATE_HZ
    rising_edge_count = sum(previous < 1000 <= sample for previous, sample in pairwise(samples))
    return codec_name, duration_s, rising_edge_count / duration_s
