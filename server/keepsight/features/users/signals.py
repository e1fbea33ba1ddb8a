from keepsight.features.users.models import User
from keepsight.signals import Signal

user_deleting = Signal[User]()
"""Sent before the user's row is deleted, for whatever a foreign key does not cascade to."""
