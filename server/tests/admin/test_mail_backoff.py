from datetime import timedelta
from itertools import pairwise

from caposaldo.mail.backoff import BackoffMailer
from caposaldo.mail.messages import MailDeliveryError, MailMessage

MESSAGE = MailMessage("anna@acme.example", "Subject", "<p>Body</p>")


def refuse_message(message):
    raise MailDeliveryError("550 5.7.1 Relaying denied")


def test_retry_delay_doubles_up_to_six_hours(mail_clock):
    attempt_times = []

    def record_and_refuse(message):
        attempt_times.append(mail_clock.now)
        refuse_message(message)

    mailer = BackoffMailer(record_and_refuse)
    for _ in range(24 * 60):
        mailer.attempt_delivery(MESSAGE)
        mail_clock.now += timedelta(minutes=1)

    delay_minutes = [(later - earlier) / timedelta(minutes=1) for earlier, later in pairwise(attempt_times)]
    assert delay_minutes == [1, 2, 4, 8, 16, 32, 64, 128, 256, 360, 360]


def test_message_in_its_retry_delay_is_not_reported_as_delivered():
    mailer = BackoffMailer(refuse_message)
    mailer.attempt_delivery(MESSAGE)

    assert mailer.attempt_delivery(MESSAGE) is False


def test_failure_is_logged_with_the_recipient_and_the_reply(caplog):
    BackoffMailer(refuse_message).attempt_delivery(MESSAGE)

    assert caplog.messages == [
        "mail to anna@acme.example failed and is retried after 0:01:00: 550 5.7.1 Relaying denied"
    ]
