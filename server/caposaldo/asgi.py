"""The production entry point: `uvicorn caposaldo.asgi:app --no-access-log`."""

import sys

from caposaldo.auth.google import create_google_verifier
from caposaldo.core.errors import InputError
from caposaldo.core.logging import configure_logging
from caposaldo.core.settings import ProductionSettings, load_settings
from caposaldo.main import create_app

configure_logging()
try:
    settings = load_settings(ProductionSettings)
    app = create_app(settings, create_google_verifier(settings.google_client_ids))
except InputError as error:
    sys.exit(error.reason)
