"""The messages that users receive, in their language."""

from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path

from jinja2 import Environment, FileSystemLoader, StrictUndefined

from caposaldo.auth.models import Language, Organization, User
from caposaldo.core.time_zone import get_office_date

_TEMPLATES = Environment(
    loader=FileSystemLoader(Path(__file__).parent / "templates"), autoescape=True, undefined=StrictUndefined
)
_INVITATION_SUBJECTS: dict[Language, str] = {
    "it": "Il tuo accesso a Caposaldo",
    "en": "Your access to Caposaldo",
}
_LICENCE_NOTICE_SUBJECTS: dict[Language, str] = {
    "it": "La tua licenza di Caposaldo sta per scadere",
    "en": "Your Caposaldo licence expires soon",
}


@dataclass(frozen=True)
class MailMessage:
    recipient: str
    subject: str
    html_body: str


class MailDeliveryError(Exception):
    """The mail server could not be reached, or did not accept the message."""


Mailer = Callable[[MailMessage], None]
"""Delivers one message, or raises MailDeliveryError."""


def build_invitation(user: User, organization: Organization) -> MailMessage:
    return _build_message("invitation", _INVITATION_SUBJECTS, user, organization)


def build_licence_notice(user: User, organization: Organization) -> MailMessage:
    return _build_message("licence_notice", _LICENCE_NOTICE_SUBJECTS, user, organization)


def _build_message(name: str, subjects: dict[Language, str], user: User, organization: Organization) -> MailMessage:
    last_day = user.licence_valid_until and get_office_date(user.licence_valid_until)
    template = _TEMPLATES.get_template(f"{name}.{user.language}.html")
    html_body = template.render(user=user, organization=organization, licence_last_day=last_day)
    return MailMessage(user.email, subjects[user.language], html_body)
