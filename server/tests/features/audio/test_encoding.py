import pytest

from keepsight.features.audio.decoding import decode_clip
from keepsight.features.audio.encoding import encode_aac, encode_amr, split_amr
from keepsight.features.audio.peaks import compute_peaks
from tests.support.audio import create_audio_file, create_tone, create_wav, inspect_audio_file


@pytest.mark.parametrize(("encode", "codec_name"), [(encode_aac, "aac"), (encode_amr, "amrnb")])
def test_encoding_keeps_duration_and_frequency(encode, codec_name):
    content = encode(decode_clip(create_audio_file("wav", 3)))

    assert inspect_audio_file(content) == (codec_name, pytest.approx(3, abs=0.1), pytest.approx(440, rel=0.05))


@pytest.mark.parametrize(("duration_s", "expected_durations_s"), [(1, [1]), (15, [15]), (16, [8, 8]), (60, [15] * 4)])
def test_amr_is_split_into_equal_parts_of_at_most_15_s(duration_s, expected_durations_s):
    parts = split_amr(encode_amr(decode_clip(create_audio_file("wav", duration_s))))

    assert [inspect_audio_file(part)[1] for part in parts] == expected_durations_s


def test_peaks_follow_the_loudness():
    clip = decode_clip(create_wav(create_tone(1, amplitude=20_000) + create_tone(1, amplitude=5000)))

    peaks = compute_peaks(clip)

    assert (len(peaks), peaks[10], peaks[40]) == (48, pytest.approx(100, abs=2), pytest.approx(25, abs=2))


def test_silence_has_flat_peaks():
    assert compute_peaks(decode_clip(create_wav(bytes(32_000)))) == [0] * 48
