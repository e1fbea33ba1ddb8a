"""One package per feature. Four module names are loaded by convention:

- models.py: tables
- hooks.py: signal receivers, command handlers and device request handlers
- tasks.py: background jobs and timers
- router.py: the `router` that the API mounts
"""

import importlib
import importlib.util
import pkgutil
from types import ModuleType


def import_feature_modules(module_name: str) -> list[ModuleType]:
    """Import `module_name` from every feature that has it."""
    names = [f"{__name__}.{feature.name}.{module_name}" for feature in pkgutil.iter_modules(__path__)]
    return [importlib.import_module(name) for name in names if importlib.util.find_spec(name)]


def load_features() -> None:
    for module_name in ("models", "hooks", "tasks"):
        import_feature_modules(module_name)
