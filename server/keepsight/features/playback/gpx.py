"""Writes a track as GPX 1.1: a waypoint per stop and a track segment per trip."""

import re
from collections.abc import Callable
from datetime import UTC, datetime
from xml.etree.ElementTree import Element, SubElement, tostring

from keepsight.features.playback.track import SegmentKind, Track, TrackPoint, list_segments
from keepsight.geometry import wrap_longitude

GPX_MEDIA_TYPE = "application/gpx+xml"
GPX_NAMESPACE = "http://www.topografix.com/GPX/1/1"
NON_XML_CHARACTERS = re.compile("[\ufffe\uffff]")


def build_gpx(track: Track, *, name: str, find_place_name: Callable[[TrackPoint], str | None]) -> bytes:
    root = Element("gpx", version="1.1", creator="Keepsight", xmlns=GPX_NAMESPACE)
    segments = list_segments(track)
    stops = [track[segment.start_index] for segment in segments if segment.kind is SegmentKind.STOP]
    for number, point in enumerate(stops, start=1):
        _add_name(_add_point(root, "wpt", point), find_place_name(point) or f"Stop {number}")
    track_element = SubElement(root, "trk")
    _add_name(track_element, name)
    for segment in segments:
        if segment.kind is SegmentKind.TRIP:
            segment_element = SubElement(track_element, "trkseg")
            for point in track[segment.start_index : segment.end_index + 1]:
                _add_point(segment_element, "trkpt", point)
    document: bytes = tostring(root, encoding="utf-8", xml_declaration=True)
    return document


def _add_point(parent: Element, tag: str, point: TrackPoint) -> Element:
    element = SubElement(parent, tag, lat=f"{point.lat:.6f}", lon=f"{wrap_longitude(round(point.lon, 6)):.6f}")
    SubElement(element, "time").text = f"{datetime.fromtimestamp(round(point.time_s), UTC):%Y-%m-%dT%H:%M:%SZ}"
    return element


def _add_name(parent: Element, name: str) -> None:
    SubElement(parent, "name").text = NON_XML_CHARACTERS.sub("", name)
