from itertools import pairwise

from keepsight.features.audio.decoding import Clip

PEAK_COUNT = 48
MAX_PEAK = 100
MIN_REFERENCE_AMPLITUDE = 2000
"""Keeps the noise of a silent recording from being scaled up to full height."""


def compute_peaks(clip: Clip) -> list[int]:
    """Return PEAK_COUNT bar heights from 0 to MAX_PEAK, relative to the loudest sample."""
    samples = memoryview(clip.pcm).cast("h")
    boundaries = [index * len(samples) // PEAK_COUNT for index in range(PEAK_COUNT + 1)]
    amplitudes = [max(map(abs, samples[start:end])) for start, end in pairwise(boundaries)]
    reference_amplitude = max(*amplitudes, MIN_REFERENCE_AMPLITUDE)
    return [round(MAX_PEAK * amplitude / reference_amplitude) for amplitude in amplitudes]
