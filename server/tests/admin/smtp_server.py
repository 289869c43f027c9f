"""A mail server on loopback that keeps what it receives."""

import socket
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller


class LoopbackSmtpServer:
    def __init__(self, **controller_options):
        self.messages = []
        self.recipient_replies = {}
        self.data_reply = "250 OK"
        with socket.create_server(("127.0.0.1", 0)) as probe:
            self.port = probe.getsockname()[1]
        self._options = {
            "hostname": "127.0.0.1",
            "port": self.port,
            "server_hostname": "localhost",
        } | controller_options

    def start(self):
        self._controller = Controller(self, ready_timeout=30, **self._options)
        self._controller.start()

    def stop(self):
        self._controller.stop()

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_replies.get(address, "250 OK")

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.data_reply.startswith("250"):
            self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.data_reply
