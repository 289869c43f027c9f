"""Production entry of the background jobs: `celery --app caposaldo.worker worker --beat`."""

import sys

from celery.signals import setup_logging

from caposaldo.core.errors import InputError
from caposaldo.core.logging import configure_logging
from caposaldo.core.settings import StorageSettings, load_settings
from caposaldo.jobs.celery_app import create_celery_app
from caposaldo.mail.smtp import MailSettings, SmtpMailer


class WorkerSettings(StorageSettings, MailSettings):
    broker_url: str


@setup_logging.connect
def replace_celery_logging(**_arguments: object) -> None:
    configure_logging()


try:
    _settings = load_settings(WorkerSettings)
except InputError as error:
    sys.exit(error.reason)

app = create_celery_app(_settings, SmtpMailer(_settings), _settings.broker_url)
