"""Retries of failed mail.

No failure is final, because a misconfigured relay gives the same permanent replies as a wrong address.
"""

import logging
from datetime import datetime, timedelta
from typing import NamedTuple

from caposaldo.core.database import get_current_time
from caposaldo.mail.messages import MailDeliveryError, Mailer, MailMessage

FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_RETRY_DELAY = timedelta(hours=6)

logger = logging.getLogger(__name__)


class _Failure(NamedTuple):
    failed_at: datetime
    retry_delay: timedelta


class BackoffMailer:
    """Doubles a message's retry delay after each failure. A restart, which new settings need, clears the delays."""

    def __init__(self, mailer: Mailer) -> None:
        self._mailer = mailer
        self._failures: dict[MailMessage, _Failure] = {}

    def attempt_delivery(self, message: MailMessage) -> bool:
        """Return whether the mail server accepted `message`. During its retry delay, nothing is sent."""
        now = get_current_time()
        failure = self._failures.get(message)
        if failure and now < failure.failed_at + failure.retry_delay:
            return False

        try:
            self._mailer(message)
        except MailDeliveryError as error:
            retry_delay = min(2 * failure.retry_delay, MAX_RETRY_DELAY) if failure else FIRST_RETRY_DELAY
            self._failures[message] = _Failure(now, retry_delay)
            logger.error("mail to %s failed and is retried after %s: %s", message.recipient, retry_delay, error)
            return False
        self._failures.pop(message, None)
        return True
