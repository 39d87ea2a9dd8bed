import pytest

from tests.support.records import fetch_history

READINGS = "Light ID;Intensity (cd);Date\na1;2400,5;25.03.2024\nA1;4100;01.02.2024\n"


@pytest.fixture
def light(factory, airport):
    return factory.create_light(airport, "A1")


@pytest.fixture
def import_readings(run_command, write_register, light):
    def import_readings(content, *arguments):
        return run_command("photometry", "import", write_register(content), "--icao", "EGXX", *arguments)

    return import_readings


def test_newest_reading_sets_the_result(import_readings, get_lights):
    import_readings(READINGS)

    assert get_lights()["A1"].last_intensity_cd == 2400.5


def test_later_time_on_one_date_sets_the_result(import_readings, get_lights):
    import_readings("code,candela,date\nA1,4100,2024-03-25 03:00\nA1,900,2024-03-25 01:00\n")

    assert get_lights()["A1"].last_intensity_cd == 4100


def test_every_reading_is_in_the_history(import_readings, engineer, light):
    import_readings(READINGS)

    assert [item["record"]["measuredOn"] for item in fetch_history(engineer, light)] == [
        "2024-03-25",
        "2024-02-01",
    ]


def test_repeated_import_adds_nothing(import_readings):
    import_readings(READINGS)

    assert import_readings(READINGS).stdout.endswith("Readings: 0 added, 2 already stored\n")


def test_unknown_codes_are_listed(import_readings):
    result = import_readings(READINGS + "Z9;1;25.03.2024\n")

    assert "2 added" in result.stdout
    assert result.stdout.endswith("unknown codes were not imported:\n  Z9\n")


def test_dry_run_saves_nothing(import_readings, get_lights):
    assert "2 added" in import_readings(READINGS, "--dry-run").stdout
    assert get_lights()["A1"].last_intensity_cd is None


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        (READINGS + "A1;900;\n", "row 4, column 'Date': a value is required"),
        ("code,candela\nA1,900\n", "no column matches date"),
        ("code,candela,date\nZ9,900,2024-03-25\n", "none of the codes is a light at EGXX"),
    ],
)
def test_invalid_file_stores_no_reading(import_readings, get_lights, content, expected_cause):
    assert expected_cause in import_readings(content).stderr
    assert get_lights()["A1"].last_intensity_cd is None


@pytest.mark.parametrize("times", [(" 01:00", " 02:00", " 23:00"), ("", "", "")])
def test_last_of_a_days_readings_counts_even_if_it_repeats_a_value(import_readings, get_lights, times):
    import_readings(
        "code,cd,date\nA1,0,2024-03-25{}\nA1,900,2024-03-25{}\nA1,0,2024-03-25{}\n".format(*times)
    )

    assert get_lights()["A1"].last_intensity_cd == 0


def test_earlier_time_in_a_later_file_does_not_count(import_readings, get_lights):
    import_readings("code,cd,date\nA1,50,2024-03-25 23:30\n")

    result = import_readings("code,cd,date\nA1,50,2024-03-25 23:30\nA1,900,2024-03-25 01:00\n")

    assert "1 added, 1 already stored" in result.stdout
    assert get_lights()["A1"].last_intensity_cd == 50


def test_reading_is_dated_at_the_airport(import_readings, get_lights):
    import_readings("code,cd,date\nA1,50,2024-06-01T23:30Z\n")

    assert get_lights()["A1"].photometric_date.isoformat() == "2024-06-02"
