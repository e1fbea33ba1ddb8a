from sqlalchemy import select

from keepsight.database import open_transaction
from keepsight.features.positions.models import Position


def list_stored_positions():
    with open_transaction() as session:
        return session.scalars(select(Position).order_by(Position.ts)).all()
