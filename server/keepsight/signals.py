"""Synchronous in-process signals, by which a feature reacts to another without being imported by it."""

from collections.abc import Callable
from typing import Generic, TypeVar

from sqlalchemy.orm import Session

SubjectT = TypeVar("SubjectT")


class Signal(Generic[SubjectT]):
    """Receivers run inside the sender's transaction. Connect them in a feature's hooks.py."""

    def __init__(self) -> None:
        self._receivers: list[Callable[[Session, SubjectT], None]] = []

    def connect(self, receiver: Callable[[Session, SubjectT], None]) -> Callable[[Session, SubjectT], None]:
        self._receivers.append(receiver)
        return receiver

    def send(self, session: Session, subject: SubjectT) -> None:
        for receiver in self._receivers:
            receiver(session, subject)
