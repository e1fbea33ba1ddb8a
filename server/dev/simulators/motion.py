"""Movement along the streets, in steps of any duration."""

import math
import random
from collections import deque

from dev.town import Coordinate, choose_crossing, plan_route
from keepsight.geometry import compute_distance_m, wrap_longitude

MIN_SPEED_FRACTION = 0.7


class Motion:
    def __init__(
        self, coordinate: Coordinate, *, cruise_speed_kmh: float, roam_radius_blocks: int, generator: random.Random
    ) -> None:
        self.coordinate = coordinate
        self.cruise_speed_kmh = cruise_speed_kmh
        self.speed_kmh = 0.0
        self.heading_deg = 0
        self.odometer_m = 0.0
        self._roam_radius_blocks = roam_radius_blocks
        self._generator = generator
        self._roam_center: Coordinate | None = None
        self._waypoints: deque[Coordinate] = deque()

    @property
    def is_moving(self) -> bool:
        return bool(self._waypoints or self._roam_center)

    def start_roaming(self) -> None:
        """Travel between random crossings around the current coordinate until stopped."""
        self._roam_center = self.coordinate

    def start_route(self, destination: Coordinate) -> None:
        self._roam_center = None
        self._waypoints = deque(plan_route(self.coordinate, destination, self._generator))

    def stop(self) -> None:
        self._roam_center = None
        self._waypoints.clear()
        self.speed_kmh = 0

    def advance(self, duration_s: float) -> bool:
        """Move for `duration_s`, but not past the next waypoint. Return whether that waypoint was reached."""
        if self._roam_center and not self._waypoints:
            crossing = choose_crossing(
                self._roam_center, radius_blocks=self._roam_radius_blocks, generator=self._generator
            )
            self._waypoints.extend(plan_route(self.coordinate, crossing, self._generator))
        if not self._waypoints:
            return False

        self.speed_kmh = self.cruise_speed_kmh * self._generator.uniform(MIN_SPEED_FRACTION, 1)
        step_m = self.speed_kmh / 3.6 * duration_s
        lat, lon = self.coordinate
        waypoint = self._waypoints[0]
        remaining_m = compute_distance_m(lat, lon, *waypoint)
        lat_delta, lon_delta = waypoint.lat - lat, wrap_longitude(waypoint.lon - lon)
        self.heading_deg = round(math.degrees(math.atan2(lon_delta * math.cos(math.radians(lat)), lat_delta))) % 360
        self.odometer_m += min(step_m, remaining_m)
        if step_m < remaining_m:
            fraction = step_m / remaining_m
            self.coordinate = Coordinate(lat + lat_delta * fraction, wrap_longitude(lon + lon_delta * fraction))
            return False
        self.coordinate = self._waypoints.popleft()
        if not self.is_moving:
            self.speed_kmh = 0
        return True
