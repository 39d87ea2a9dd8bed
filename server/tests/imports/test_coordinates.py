import pytest

from flarepath.errors import CommandError


@pytest.mark.parametrize(
    ("lat", "lon"),
    [
        ("51°28'39\"N", "0°29'06\"W"),
        ("N 51° 28′ 39,0″", "W 000° 29′ 06,0″"),
        ("51 28 39", "-0 29 06"),
        ("51-28-39.000N", "000-29-06.000W"),
        ("51:28.65n", "0:29.1w"),
        ("512839.00N", "0002906.00W"),
        ("5128.650N", "00029.100W"),
        ("51d28m39s", "0d29m06sW"),
        ("51.4775° N", "0.485° W"),
        ("51.4775°", "−0.485°"),
    ],
)
def test_coordinate_notations_give_the_same_position(parse_register, lat, lon):
    assert parse_register(f"lat\tlon\n{lat}\t{lon}\n") == [{"lat": 51.4775, "lon": -0.485}]


@pytest.mark.parametrize("text", ["Point Z (-0.485 51.4775 25)", "51.4775, -0.485", "51°28'39\"N 0°29'06\"W"])
def test_one_column_can_hold_both_coordinates(parse_register, text):
    assert parse_register(f"code\tCoordinates\nA1\t{text}\n") == [
        {"code": "A1", "lat": 51.4775, "lon": -0.485}
    ]


@pytest.mark.parametrize(
    ("lat", "expected_cause"),
    [
        ("0°29'06\"W", "has the hemisphere W, expected N or S"),
        ("-51.5N", "has both a minus sign and the hemisphere N"),
        ("51 75 00", "exceeds 90 degrees, 60 minutes or 60 seconds"),
        ("51.5-", "is not a coordinate"),
        ("51.5 28", "is not a coordinate"),
        ("176000", "grid coordinates need --crs"),
    ],
)
def test_invalid_latitude_is_refused_with_the_cause(parse_register, lat, expected_cause):
    with pytest.raises(CommandError, match=expected_cause):
        parse_register(f"lat\tlon\n{lat}\t-0.5\n")


def test_grid_coordinates_are_converted_and_preferred_with_crs(parse_register):
    rows = parse_register("lat,lon,Northing (m),Easting (m)\n1,1,5705429.21,500000\n", crs="EPSG:32630")

    assert rows == [{"lat": pytest.approx(51.5, abs=1e-6), "lon": -3}]


@pytest.mark.parametrize(
    ("content", "crs", "expected_cause"),
    [
        ("lat,lon\n-0.5,51.5\n", None, "the axes seem swapped"),
        ("lat,lon\n-51.5,-0.5\n", None, "the latitudes seem to have the wrong sign"),
        ("lat,lon\n51.5,-0.5\n", "EPSG:27700", "the coordinates are degrees"),
        ("X,Y\n5705429,500000\n", "EPSG:32630", "outside the area of --crs EPSG:32630"),
        ("lat,lon\n33.4,-112\n", None, "check --icao and that time zone"),
        ("lat,lon\n51.5,-0.5\n", "IAU_2015:49900", "cannot be converted to WGS 84"),
        ("lat,lon\n0,0\n", None, "row 2: 0, 0 is not a position"),
        ("X,Y\n500000,5705429\n", "EPSG:32660", "check --crs EPSG:32660"),
        ("X,Y\n90000000,1\n", "EPSG:32630", "row 2: the position is outside --crs EPSG:32630"),
        ("X,Y\n500000,176000\n", "EPSG:1", "'EPSG:1' is not a known horizontal coordinate system"),
    ],
)
def test_implausible_location_is_refused_with_the_cause(parse_register, content, crs, expected_cause):
    with pytest.raises(CommandError, match=expected_cause):
        parse_register(content, crs=crs)


@pytest.mark.parametrize(
    "content",
    [
        "Latitude;N/S;Longitude;E/W\n51.4775;N;0.485;W\n",
        "Latitude (N);Longitude (W)\n51.4775;0.485\n",
        "Lat (deg);Lat (min);Lat (sec);Lon (deg);Lon (min);Lon (sec);Hemisphere\n51;28;39;0;29;6;West\n",
        "Side;Latitude;Longitude\nS;51.4775;-0.485\n",
    ],
)
def test_hemispheres_minutes_and_seconds_can_be_outside_the_cell(parse_register, content):
    assert parse_register(content) == [{"lat": 51.4775, "lon": -0.485}]
