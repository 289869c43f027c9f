"""The Celery application: its tasks and their schedule."""

from celery import Celery
from celery.schedules import crontab

from caposaldo.admin.sessions import open_database_session
from caposaldo.core.settings import StorageSettings
from caposaldo.core.storage import MediaStorage
from caposaldo.jobs.notifications import send_invitations, send_licence_notices
from caposaldo.jobs.upload_cleanup import remove_unreferenced_uploads
from caposaldo.mail.backoff import BackoffMailer
from caposaldo.mail.messages import Mailer

MAIL_INTERVAL_SECONDS = 60


def create_celery_app(settings: StorageSettings, mailer: Mailer, broker_url: str) -> Celery:
    app = Celery("caposaldo", broker=broker_url, set_as_current=False)
    # One process runs the tasks, so that two runs cannot send the same message, and all share the retry delays.
    app.conf.update(worker_concurrency=1, task_ignore_result=True)
    backoff_mailer = BackoffMailer(mailer)

    @app.task(name="send_due_mail", shared=False)
    def send_due_mail() -> None:
        with open_database_session(settings.database_url) as session:
            send_invitations(session, backoff_mailer)
            send_licence_notices(session, backoff_mailer)

    @app.task(name="clean_uploads", shared=False)
    def clean_uploads() -> None:
        with open_database_session(settings.database_url) as session:
            remove_unreferenced_uploads(session, MediaStorage(settings.media_url))

    app.conf.beat_schedule = {
        "send_due_mail": {
            "task": send_due_mail.name,
            "schedule": MAIL_INTERVAL_SECONDS,
            "options": {"expires": MAIL_INTERVAL_SECONDS},
        },
        "clean_uploads": {"task": clean_uploads.name, "schedule": crontab(hour=2, minute=0)},
    }
    return app
