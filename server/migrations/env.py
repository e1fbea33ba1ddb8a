from alembic import context

from keepsight.database import Base, get_engine
from keepsight.features import import_feature_modules
from keepsight.features.positions.partitions import PARTITION_PREFIX


def is_managed_object(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Leave out the partitions of the positions table, which the scheduler creates and drops."""
    return not (object_type == "table" and name is not None and name.startswith(PARTITION_PREFIX))


import_feature_modules("models")
with get_engine().connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata, include_name=is_managed_object)
    with context.begin_transaction():
        context.run_migrations()
