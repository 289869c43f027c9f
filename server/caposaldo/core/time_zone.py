"""The time zone in which the office reads and writes dates."""

from datetime import date, datetime, time
from zoneinfo import ZoneInfo

OFFICE_TIME_ZONE = ZoneInfo("Europe/Rome")


def get_office_date(instant: datetime) -> date:
    return instant.astimezone(OFFICE_TIME_ZONE).date()


def get_end_of_day(day: date) -> datetime:
    return datetime.combine(day, time(23, 59, 59), OFFICE_TIME_ZONE)
