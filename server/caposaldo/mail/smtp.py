"""Delivery over SMTP."""

import asyncio
from typing import Literal

from aiosmtplib import SMTPException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import EmailStr, NameEmail, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from caposaldo.mail.messages import MailDeliveryError, MailMessage

_TIMEOUT_SECONDS = 20


class MailSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    mail_server: str
    mail_port: int = 587
    mail_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_username: str = ""
    mail_password: SecretStr = SecretStr("")
    mail_from: EmailStr


class SmtpMailer:
    def __init__(self, settings: MailSettings) -> None:
        self._client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=settings.mail_server,
                MAIL_PORT=settings.mail_port,
                MAIL_STARTTLS=settings.mail_security == "starttls",
                MAIL_SSL_TLS=settings.mail_security == "tls",
                MAIL_USERNAME=settings.mail_username,
                MAIL_PASSWORD=settings.mail_password,
                USE_CREDENTIALS=bool(settings.mail_username),
                MAIL_FROM=settings.mail_from,
                MAIL_FROM_NAME="Caposaldo",
                TIMEOUT=_TIMEOUT_SECONDS,
            )
        )

    def __call__(self, message: MailMessage) -> None:
        schema = MessageSchema(
            recipients=[NameEmail("", message.recipient)],
            subject=message.subject,
            body=message.html_body,
            subtype=MessageType.html,
        )
        try:
            asyncio.run(self._client.send_message(schema))
        except (ConnectionErrors, SMTPException) as error:
            raise MailDeliveryError(str(error)) from error
