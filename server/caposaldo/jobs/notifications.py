"""Sends the mail that is due. A message is recorded after its delivery, so a later run retries a failed one."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import ColumnElement
from sqlmodel import Session, col, select

from caposaldo.auth.models import Organization, User
from caposaldo.core.database import get_current_time
from caposaldo.mail.backoff import BackoffMailer
from caposaldo.mail.messages import build_invitation, build_licence_notice

LICENCE_NOTICE_PERIOD = timedelta(days=14)


def send_invitations(session: Session, mailer: BackoffMailer) -> None:
    for user, organization in _list_licensed_users(session, col(User.invitation_sent_at).is_(None)):
        if mailer.attempt_delivery(build_invitation(user, organization)):
            user.invitation_sent_at = get_current_time()
            session.commit()


def send_licence_notices(session: Session, mailer: BackoffMailer) -> None:
    """Send one notice per expiry date, so that a renewed licence gets its own."""
    expiry = col(User.licence_valid_until)
    is_due = (expiry <= get_current_time() + LICENCE_NOTICE_PERIOD) & expiry.is_distinct_from(
        User.licence_notice_sent_for
    )
    for user, organization in _list_licensed_users(session, is_due):
        if mailer.attempt_delivery(build_licence_notice(user, organization)):
            user.licence_notice_sent_for = user.licence_valid_until
            session.commit()


def _list_licensed_users(session: Session, condition: ColumnElement[bool]) -> Sequence[tuple[User, Organization]]:
    is_licensed = col(User.removed_at).is_(None) & (col(User.licence_valid_until) > get_current_time())
    users = session.exec(select(User, Organization).join(Organization).where(is_licensed, condition)).all()
    # No transaction stays open while the mail server is slow.
    session.commit()
    return users
