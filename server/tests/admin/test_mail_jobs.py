import ssl
from datetime import UTC, datetime, timedelta

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from celery.contrib.testing.worker import start_worker

from caposaldo.core.database import get_current_time
from caposaldo.jobs.celery_app import MAIL_INTERVAL_SECONDS, create_celery_app
from caposaldo.mail.messages import MailDeliveryError, MailMessage
from caposaldo.mail.smtp import MailSettings, SmtpMailer
from tests.admin.smtp_server import LoopbackSmtpServer
from tests.support.factories import create_user, save_row

MESSAGE = MailMessage("anna@acme.example", "Subject", "<p>Body</p>")


def create_mailer(server, **overrides):
    values = {"mail_security": "none", "mail_from": "office@acme.example"} | overrides
    return SmtpMailer(MailSettings(mail_server="127.0.0.1", mail_port=server.port, **values))


def create_invited_user(session, remaining_day_count, **overrides):
    now = get_current_time()
    expiry = now + timedelta(days=remaining_day_count)
    return create_user(session, "Anna", invitation_sent_at=now, licence_valid_until=expiry, **overrides)


def get_body(message):
    return message.get_body().get_content()


@pytest.fixture
def smtp_server():
    server = LoopbackSmtpServer()
    server.start()
    yield server
    server.stop()


@pytest.fixture
def celery_app(settings, smtp_server, session):
    return create_celery_app(settings, create_mailer(smtp_server), "memory://")


@pytest.fixture
def send_due_mail(celery_app, mail_clock):
    def send_due_mail():
        celery_app.tasks["send_due_mail"].apply(throw=True)
        mail_clock.now += timedelta(seconds=MAIL_INTERVAL_SECONDS)

    return send_due_mail


def test_user_added_without_a_worker_is_invited_by_the_next_run(run_cli, project, smtp_server, send_due_mail):
    run_cli("user add anna@acme.example --organization acme --name Anna --role lead --licence-valid-until 2099-12-31")

    send_due_mail()

    assert [message["To"].addresses[0].addr_spec for message in smtp_server.messages] == ["anna@acme.example"]


@pytest.mark.parametrize(
    ("language", "expected_subject", "expected_text"),
    [
        ("it", "Il tuo accesso a Caposaldo", "è valida fino al 31/12/2099"),
        ("en", "Your access to Caposaldo", "is valid until 31 December 2099"),
    ],
)
def test_invitation_is_in_the_users_language(
    session, smtp_server, send_due_mail, language, expected_subject, expected_text
):
    create_user(session, "Anna", language=language, licence_valid_until=datetime(2099, 12, 31, 12, tzinfo=UTC))

    send_due_mail()

    assert smtp_server.messages[0]["Subject"] == expected_subject
    assert expected_text in get_body(smtp_server.messages[0])


def test_name_is_escaped(session, smtp_server, send_due_mail):
    user = create_user(session, "Anna")
    user.display_name = "<b>{{ 1 + 1 }}</b>"
    save_row(session, user)

    send_due_mail()

    assert "&lt;b&gt;{{ 1 + 1 }}&lt;/b&gt;" in get_body(smtp_server.messages[0])


def test_invitation_is_sent_once(operator, smtp_server, send_due_mail):
    send_due_mail()
    send_due_mail()

    assert len(smtp_server.messages) == 1


def test_invitation_waits_for_the_mail_server(operator, smtp_server, send_due_mail):
    smtp_server.stop()
    send_due_mail()
    smtp_server.start()

    send_due_mail()

    assert len(smtp_server.messages) == 1


def test_refused_recipient_does_not_hold_back_the_others(session, smtp_server, send_due_mail):
    smtp_server.recipient_replies[create_user(session, "Anna").email] = "550 No such mailbox"
    create_user(session, "Bruno")

    send_due_mail()

    assert [message["To"].addresses[0].username for message in smtp_server.messages] == ["bruno"]


@pytest.mark.parametrize(
    "reply", ["450 Try later", "530 Login required", "550 5.7.1 Relaying denied", "554 Sender rejected", "550 No user"]
)
def test_invitation_is_sent_once_its_recipient_is_accepted(operator, smtp_server, send_due_mail, reply):
    smtp_server.recipient_replies[operator.email] = reply
    send_due_mail()
    smtp_server.recipient_replies.clear()

    send_due_mail()

    assert len(smtp_server.messages) == 1


def test_notice_is_sent_once_its_content_is_accepted(session, smtp_server, send_due_mail):
    create_invited_user(session, 5)
    smtp_server.data_reply = "554 5.7.1 Sender is not verified"
    send_due_mail()
    smtp_server.data_reply = "250 OK"

    send_due_mail()

    assert len(smtp_server.messages) == 1


def test_refused_invitation_is_not_attempted_at_every_run(operator, smtp_server, send_due_mail, caplog):
    smtp_server.recipient_replies[operator.email] = "550 No user"

    for _ in range(3):
        send_due_mail()

    assert caplog.text.count("failed and is retried") == 2


def test_removed_user_gets_no_mail(session, smtp_server, send_due_mail):
    create_user(session, "Anna", removed_at=get_current_time())

    send_due_mail()

    assert smtp_server.messages == []


@pytest.mark.parametrize(("remaining_day_count", "expected_count"), [(15, 0), (13, 1), (-1, 0)])
def test_one_notice_is_sent_in_the_last_14_days(
    session, smtp_server, send_due_mail, remaining_day_count, expected_count
):
    create_invited_user(session, remaining_day_count)

    send_due_mail()
    send_due_mail()

    assert len(smtp_server.messages) == expected_count


@pytest.mark.parametrize(("language", "expected_text"), [("it", "Per il rinnovo"), ("en", "To renew")])
def test_notice_is_in_the_users_language(session, smtp_server, send_due_mail, language, expected_text):
    create_invited_user(session, 5, language=language)

    send_due_mail()

    assert expected_text in get_body(smtp_server.messages[0])


def test_renewed_licence_gets_its_own_notice(session, smtp_server, send_due_mail):
    create_invited_user(session, 5, licence_notice_sent_for=get_current_time() - timedelta(days=360))

    send_due_mail()

    assert len(smtp_server.messages) == 1


def test_worker_runs_the_scheduled_mail_task(operator, smtp_server, celery_app):
    celery_app.conf.update(result_backend="cache+memory://", task_ignore_result=False, worker_hijack_root_logger=False)
    task = celery_app.tasks[celery_app.conf.beat_schedule["send_due_mail"]["task"]]

    with start_worker(celery_app, perform_ping_check=False):
        task.apply_async(ignore_result=False).get(timeout=30)

    assert len(smtp_server.messages) == 1


def test_starttls_does_not_fall_back_to_plain_text(smtp_server):
    with pytest.raises(MailDeliveryError, match="STARTTLS"):
        create_mailer(smtp_server, mail_security="starttls")(MESSAGE)


def test_mailer_signs_in_over_starttls(monkeypatch, tmp_path):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "ca.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "ca.pem"))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    server = LoopbackSmtpServer(
        tls_context=context,
        auth_required=True,
        authenticator=lambda *arguments: AuthResult(success=tuple(arguments[-1]) == (b"office", b"password")),
    )
    server.start()

    try:
        create_mailer(server, mail_security="starttls", mail_username="office", mail_password="password")(MESSAGE)
    finally:
        server.stop()

    assert len(server.messages) == 1
