"""Structured logging."""

import logging

from pythonjsonlogger.json import JsonFormatter


def configure_logging() -> None:
    """Write one JSON object per record to standard error."""
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter(["levelname", "name", "message"], timestamp=True))
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
    # Uvicorn's own handler would print an unexpected error's traceback as plain text.
    uvicorn_logger = logging.getLogger("uvicorn")
    uvicorn_logger.handlers = []
    uvicorn_logger.propagate = True
