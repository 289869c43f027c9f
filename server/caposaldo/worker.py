"""Production entry of the background jobs: `celery --app caposaldo.worker worker --beat`."""

from caposaldo.core.settings import StorageSettings, load_settings
from caposaldo.jobs.celery_app import create_celery_app
from caposaldo.mail.smtp import MailSettings, SmtpMailer


class WorkerSettings(StorageSettings, MailSettings):
    broker_url: str


_settings = load_settings(WorkerSettings)
app = create_celery_app(_settings, SmtpMailer(_settings), _settings.broker_url)
