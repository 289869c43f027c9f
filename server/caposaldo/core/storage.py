"""File storage at MEDIA_URL."""

from contextlib import suppress
from posixpath import dirname
from uuid import uuid4

import fsspec

from caposaldo.core.errors import InputError


class MediaStorage:
    """Stores files by key in a directory or at an fsspec URL."""

    def __init__(self, media_url: str) -> None:
        try:
            self._filesystem, self._root = fsspec.url_to_fs(media_url)
        except (ImportError, ValueError) as error:
            raise InputError(f"environment variable MEDIA_URL is invalid: {error}") from None

    def read_file(self, key: str) -> bytes:
        """Return the content at `key`, or raise FileNotFoundError."""
        return bytes(self._filesystem.cat_file(self._build_path(key)))

    def write_file(self, key: str, content: bytes) -> None:
        """Write under a temporary name first, so that a reader never sees a partial file."""
        temporary_key = f"{key}.{uuid4()}.tmp"
        path, temporary_path = self._build_path(key), self._build_path(temporary_key)
        self._filesystem.makedirs(dirname(path), exist_ok=True)
        try:
            self._filesystem.pipe_file(temporary_path, content)
            self._filesystem.mv(temporary_path, path)
        except OSError:
            self.delete_file(temporary_key)
            raise

    def has_file(self, key: str) -> bool:
        return bool(self._filesystem.exists(self._build_path(key)))

    def delete_file(self, key: str) -> None:
        """Delete the file at `key` if it exists."""
        with suppress(FileNotFoundError):
            self._filesystem.rm_file(self._build_path(key))

    def _build_path(self, key: str) -> str:
        return f"{self._root}/{key}"
