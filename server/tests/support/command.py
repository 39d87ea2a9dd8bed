from dataclasses import dataclass

import pytest

from flarepath.cli.main import main


@dataclass
class CommandResult:
    exit_code: int
    stdout: str
    stderr: str


@pytest.fixture
def run_command(engine, capsys, monkeypatch):
    """Run `flarepath` in this process, against the migrated test database."""
    monkeypatch.setenv("FLAREPATH_PUBLIC_URL", "https://flarepath.example")

    def run_command(*arguments):
        with pytest.raises(SystemExit) as exit_info:
            main([str(argument) for argument in arguments])
        return CommandResult(exit_info.value.code, *capsys.readouterr())

    return run_command
