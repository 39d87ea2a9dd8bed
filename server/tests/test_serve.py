import pytest

pytestmark = pytest.mark.usefixtures("server_environment")


def test_names_every_missing_setting(run_command, monkeypatch):
    monkeypatch.delenv("FLAREPATH_SECRET_KEY")
    monkeypatch.setenv("FLAREPATH_MAIL_FROM", "")

    result = run_command("serve")

    assert result.exit_code == 1
    assert result.stderr == "Error: FLAREPATH_SECRET_KEY is not set; FLAREPATH_MAIL_FROM is not set\n"


@pytest.mark.parametrize(
    ("name", "value", "expected_cause"),
    [
        ("FLAREPATH_SECRET_KEY", "x" * 31, "expected at least 32 characters, got 31"),
        ("DATABASE_URL", "sqlite:///flarepath.db", "expected postgresql://USER:PASSWORD@HOST:PORT/NAME"),
        (
            "DATABASE_URL",
            "postgresql://127.0.0.1:port/flarepath",
            "expected postgresql://USER:PASSWORD@HOST:PORT/NAME",
        ),
        (
            "FLAREPATH_PUBLIC_URL",
            "http://a.example",
            "expected a URL that starts with https://, got 'http://a.example'",
        ),
        ("FLAREPATH_SMTP_URL", "https://mail.example", "URL scheme should be 'smtp' or 'smtps'"),
    ],
)
def test_refuses_an_invalid_setting(run_command, monkeypatch, name, value, expected_cause):
    monkeypatch.setenv(name, value)

    assert run_command("serve").stderr == f"Error: {name} is invalid: {expected_cause}\n"


def test_reports_an_unavailable_database_in_one_line(run_command, database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url.replace("flarepath_test_", "flarepath_missing_"))

    [line] = run_command("serve").stderr.splitlines()

    assert line.startswith("Error: the database at DATABASE_URL is unavailable: ")


def test_refuses_a_database_that_is_not_migrated(run_command, monkeypatch):
    monkeypatch.setenv("PGOPTIONS", "-c search_path=schema_without_tables")

    assert run_command("serve").stderr.endswith("run `flarepath db upgrade`\n")


def test_refuses_a_media_directory_that_it_cannot_write(run_command, monkeypatch, tmp_path):
    (tmp_path / "file").touch()
    monkeypatch.setenv("FLAREPATH_MEDIA_DIRECTORY", f"{tmp_path}/file/media")

    assert run_command("serve").stderr.endswith(
        f"FLAREPATH_MEDIA_DIRECTORY={tmp_path}/file/media: Not a directory\n"
    )
