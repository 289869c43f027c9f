"""ASGI middleware: body size limits, cache headers and the request log."""

import logging
from time import perf_counter

from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from caposaldo.core.error_responses import build_error_response
from caposaldo.core.errors import CodedError
from caposaldo.core.limits import MAX_ATTACHMENT_BYTES, MAX_JSON_BODY_BYTES

MULTIPART_OVERHEAD_BYTES = 10_000

logger = logging.getLogger("caposaldo.requests")


class BodyLimitMiddleware:
    """Refuses an oversized body by its Content-Length, or else as soon as the received bytes pass the limit.

    Starlette's own limit answers in plain text, which a device treats as a proxy error and retries without end.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        if scope["path"].endswith("/attachments"):
            max_bytes = MAX_ATTACHMENT_BYTES + MULTIPART_OVERHEAD_BYTES
            error = CodedError("attachmentTooLarge", maxBytes=MAX_ATTACHMENT_BYTES)
        else:
            max_bytes = MAX_JSON_BODY_BYTES
            error = CodedError("bodyTooLarge", maxBytes=MAX_JSON_BODY_BYTES)
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise error
            return message

        if int(Headers(scope=scope).get("content-length", 0)) > max_bytes:
            await build_error_response(error)(scope, receive, send)
        else:
            await self.app(scope, receive_within_limit, send)


class PrivateResponseMiddleware:
    """Keeps responses out of caches: a shared device or a proxy must not serve one account's data to another."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).update({"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"})
            await send(message)

        await self.app(scope, receive, send_with_headers)


class RequestLogMiddleware:
    """Logs one record per request. Headers, query strings and bodies can hold secrets and are left out."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = perf_counter()
        status_code = 500

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        finally:
            duration_ms = round((perf_counter() - start_time) * 1000, 1)
            fields = {"method": scope["method"], "path": scope["path"], "status": status_code}
            logger.info("request", extra=fields | {"duration_ms": duration_ms})
