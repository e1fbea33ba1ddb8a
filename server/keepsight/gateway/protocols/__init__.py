from keepsight.features.units.models import WireProtocol
from keepsight.gateway.protocols.base import ProtocolSession

PROTOCOL_SESSIONS: dict[WireProtocol, type[ProtocolSession]] = {}
