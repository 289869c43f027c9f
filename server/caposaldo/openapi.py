"""Writes openapi.json, from which the app's API types are generated: `python -m caposaldo.openapi`."""

import json
from pathlib import Path

from caposaldo.main import create_unconfigured_app

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"

if __name__ == "__main__":
    OPENAPI_PATH.write_text(json.dumps(create_unconfigured_app().openapi(), indent=2) + "\n", encoding="utf-8")
