from keepsight.features.units.models import WireProtocol
from keepsight.gateway.protocols.base import ProtocolSession
from keepsight.gateway.protocols.gt06.session import Gt06Session
from keepsight.gateway.protocols.watch.session import WatchSession

PROTOCOL_SESSIONS: dict[WireProtocol, type[ProtocolSession]] = {
    WireProtocol.GT06: Gt06Session,
    WireProtocol.WATCH: WatchSession,
}
