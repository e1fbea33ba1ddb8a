import os
import shutil
import tempfile
from pathlib import Path
from typing import Protocol


class FileStorage(Protocol):
    """A key is a relative path that the server builds from ids. It never holds text from a user."""

    def write_file(self, key: str, content: bytes) -> None:
        """Store `content` atomically and durably."""

    def read_file(self, key: str) -> bytes: ...

    def delete_directory(self, key_prefix: str) -> None:
        """Delete every file under `key_prefix`. An absent directory is not an error."""


class LocalFileStorage:
    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    def write_file(self, key: str, content: bytes) -> None:
        path = self._root_directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        with tempfile.NamedTemporaryFile(dir=path.parent, delete=False) as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        os.replace(file.name, path)

    def read_file(self, key: str) -> bytes:
        return (self._root_directory / key).read_bytes()

    def delete_directory(self, key_prefix: str) -> None:
        directory = self._root_directory / key_prefix
        if directory.exists():
            shutil.rmtree(directory)
