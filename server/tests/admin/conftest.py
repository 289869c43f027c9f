import shlex
from types import SimpleNamespace
from typing import NamedTuple

import pytest

from caposaldo.cli.main import run_command
from caposaldo.core.database import get_current_time


class CommandResult(NamedTuple):
    status: int
    output: str
    error: str


@pytest.fixture
def run_cli(session, command_environment, capsys):
    def run_cli(command_line):
        session.commit()
        status = run_command(shlex.split(command_line))
        session.expire_all()
        return CommandResult(status, *capsys.readouterr())

    return run_cli


@pytest.fixture
def mail_clock(monkeypatch):
    """The time by which retry delays pass. It changes only when a test sets `now`."""
    clock = SimpleNamespace(now=get_current_time())
    monkeypatch.setattr("caposaldo.mail.backoff.get_current_time", lambda: clock.now)
    return clock
