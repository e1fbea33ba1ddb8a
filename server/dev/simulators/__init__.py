"""Device simulators. Their frames are written from the protocol documents and share no code with the gateway."""

from dev.simulators.collar import CollarSimulator
from dev.simulators.tracker import TrackerSimulator
from dev.simulators.watch import WatchSimulator

__all__ = ["CollarSimulator", "TrackerSimulator", "WatchSimulator"]
