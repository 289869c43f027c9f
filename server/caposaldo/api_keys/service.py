"""Per-project read keys. Only a key's hash is stored."""

import secrets
from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col, select

from caposaldo.api_keys.models import ApiKey, hash_api_key
from caposaldo.core.database import get_driver_connection
from caposaldo.core.errors import NotFoundError

# The prefix lets secret scanners recognize a key, and keeps it from starting with "-" on a command line.
_KEY_PREFIX = "cpk_"


def create_api_key(session: Session, project_id: str, name: str = "") -> str:
    """Store a new key's hash and return the key."""
    key = _KEY_PREFIX + secrets.token_urlsafe(32)
    session.add(ApiKey(project_id=project_id, name=name, key_hash=hash_api_key(key)))
    session.flush()
    return key


def is_api_key_valid(session: Session, project_id: str, key: str) -> bool:
    statement = "SELECT project_id FROM api_key WHERE key_hash = %s"
    return get_driver_connection(session).execute(statement, [hash_api_key(key)]).fetchone() == (project_id,)


def list_api_keys(session: Session, project_id: str) -> Sequence[ApiKey]:
    return session.exec(select(ApiKey).where(ApiKey.project_id == project_id).order_by(col(ApiKey.created_at))).all()


def revoke_api_key(session: Session, project_id: str, key_id: UUID) -> None:
    api_key = session.get(ApiKey, key_id)
    if api_key is None or api_key.project_id != project_id:
        raise NotFoundError("API key", key_id)
    session.delete(api_key)
    session.flush()
