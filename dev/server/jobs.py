"""Runs the Celery tasks in this process, with no broker, and prints mail instead of sending it."""

import time
from threading import Thread

from markupsafe import Markup

from caposaldo.core.settings import StorageSettings
from caposaldo.jobs.celery_app import create_celery_app
from caposaldo.mail.messages import MailMessage

_INTERVAL_SECONDS = 10


def print_mail(message: MailMessage) -> None:
    print(f"Mail to {message.recipient}: {message.subject}\n  {Markup(message.html_body).striptags()}", flush=True)


def start_jobs(settings: StorageSettings) -> None:
    Thread(target=_run_jobs, args=[settings], daemon=True).start()


def _run_jobs(settings: StorageSettings) -> None:
    celery_app = create_celery_app(settings, print_mail, "memory://")
    while True:
        time.sleep(_INTERVAL_SECONDS)
        for entry in celery_app.conf.beat_schedule.values():
            celery_app.tasks[entry["task"]].apply()
