import pytest
from hypothesis import given
from hypothesis import strategies as st

from keepsight.features.audio.decoding import AudioTooLongError, AudioTooShortError, InvalidAudioError, decode_clip
from tests.support.audio import create_audio_file, create_wav

AMR_COMFORT_NOISE_FRAME = bytes([0x44, 0, 0, 0, 0, 0])
AMR_NO_DATA_FRAME = bytes([0x7C])


@pytest.mark.parametrize("extension", ["m4a", "webm", "wav", "amr"])
def test_supported_format_decodes_to_its_duration(extension):
    assert decode_clip(create_audio_file(extension, 3)).duration_ms == pytest.approx(3000, abs=50)


def test_amr_with_a_silent_period_keeps_its_duration():
    content = create_audio_file("amr", 2) + AMR_COMFORT_NOISE_FRAME + AMR_NO_DATA_FRAME * 49

    assert decode_clip(content).duration_ms == pytest.approx(3000, abs=50)


def test_clip_of_1_s_is_accepted():
    assert decode_clip(create_audio_file("wav", 1)).duration_ms == 1000


def test_clip_of_half_a_second_is_refused():
    with pytest.raises(AudioTooShortError):
        decode_clip(create_audio_file("m4a", 0.5))


def test_clip_slightly_over_60_s_is_trimmed():
    assert decode_clip(create_audio_file("wav", 60.4)).duration_ms == 60_000


def test_clip_of_61_s_is_refused():
    with pytest.raises(AudioTooLongError):
        decode_clip(create_audio_file("wav", 61))


def test_declared_duration_is_ignored():
    declares_10_s = create_audio_file("wav", 10)

    assert decode_clip(declares_10_s[: 44 + 2 * 16_000]).duration_ms == 2000


def test_very_long_clip_is_refused_before_it_is_resampled():
    eleven_days_at_1_hz = create_wav(bytes(2_000_000), sample_rate_hz=1)

    with pytest.raises(AudioTooLongError):
        decode_clip(eleven_days_at_1_hz)


@pytest.mark.parametrize("content", [b"", b"plain text", b"\x89PNG\r\n\x1a\n" + bytes(100), b"#!AMR\n"])
def test_file_that_is_not_audio_is_refused(content):
    with pytest.raises(InvalidAudioError):
        decode_clip(content)


def test_audio_in_an_unlisted_format_is_refused():
    with pytest.raises(InvalidAudioError):
        decode_clip(create_audio_file("flac", 2))


@pytest.mark.parametrize(
    "template",
    [
        "ffconcat version 1.0\nfile clip.wav\n",
        "#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\n{path}\n#EXT-X-ENDLIST\n",
    ],
    ids=["concat", "hls"],
)
def test_playlist_that_names_a_valid_file_is_refused(template, tmp_path, monkeypatch):
    path = tmp_path / "clip.wav"
    path.write_bytes(create_audio_file("wav", 2))
    monkeypatch.chdir(tmp_path)

    with pytest.raises(InvalidAudioError):
        decode_clip(template.format(path=path).encode())


@given(extension=st.sampled_from(["m4a", "webm", "wav", "amr"]), offset=st.integers(-900, 700), patch=st.binary())
def test_corrupted_file_is_refused_or_has_a_valid_duration(extension, offset, patch):
    content = bytearray(create_audio_file(extension, 2))
    content[offset : offset + len(patch)] = patch

    try:
        duration_ms = decode_clip(bytes(content)).duration_ms
    except InvalidAudioError:
        return
    assert 900 <= duration_ms <= 60_000
