import shlex
from typing import NamedTuple

import pytest

from caposaldo.cli.main import run_command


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
