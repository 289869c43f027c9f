"""Settings of the development server, with defaults that production must never have."""

from pathlib import Path

from pydantic import Field, SecretStr

from caposaldo.core.settings import ApiSettings

DATA_DIRECTORY = Path(__file__).resolve().parents[2] / ".data"


class DevSettings(ApiSettings):
    database_url: str = Field(default="postgresql://127.0.0.1:5432/caposaldo", pattern=r"^postgres(ql)?://")
    media_url: str = str(DATA_DIRECTORY / "media")
    session_secret: SecretStr = SecretStr("development-only-session-secret-of-caposaldo")
    api_host: str = "127.0.0.1"
    api_port: int = Field(default=8000, ge=0, le=65535)
