"""Prometheus metrics."""

from prometheus_client import Counter, Gauge

OPEN_CONNECTIONS = Gauge("keepsight_connections", "Open device connections", ["protocol"])
STORED_FIXES = Counter("keepsight_fixes", "Fixes stored")
DROPPED_FIXES = Counter("keepsight_dropped_fixes", "Fixes not stored", ["reason"])
