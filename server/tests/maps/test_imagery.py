import gzip
import sqlite3
from contextlib import closing
from io import BytesIO

import pytest
from PIL import Image


def create_image(image_format="PNG", color="green", size=256):
    output = BytesIO()
    Image.new("RGB", (size, size), color).save(output, image_format)
    return output.getvalue()


GREEN_PNG = create_image()
RED_PNG = create_image(color="red")


@pytest.fixture
def write_mbtiles(tmp_path_factory):
    """Write (zoom_level, tile_column, tile_row, tile_data) rows to a new file."""

    def write_mbtiles(*tiles, **metadata):
        path = tmp_path_factory.mktemp("imagery") / "aerial #1.mbtiles"
        with closing(sqlite3.connect(path)) as connection, connection:
            connection.execute("CREATE TABLE metadata (name, value)")
            connection.execute("CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data)")
            connection.executemany("INSERT INTO metadata VALUES (?, ?)", metadata.items())
            connection.executemany("INSERT INTO tiles VALUES (?, ?, ?, ?)", tiles)
        return path

    return write_mbtiles


@pytest.fixture
def import_imagery(run_command, airport):
    return lambda *paths: run_command("imagery", "import", *paths, "--icao", "EGXX")


@pytest.fixture
def get_resource(engineer, airport):
    return lambda path="": engineer.get(f"/airports/{airport.id}{path}")


def test_airport_has_no_imagery_before_an_import(get_resource):
    assert get_resource().json()["imagery"] is None
    assert get_resource("/map-style").json() == {"version": 8, "sources": {}, "layers": []}


def test_airport_describes_its_imagery_by_the_tiles(import_imagery, write_mbtiles, get_resource):
    data = create_image(size=512)

    import_imagery(write_mbtiles((1, 0, 1, data), (2, 1, 2, data), bounds="-180,-85,180,85", maxzoom="20"))

    imagery = get_resource().json()["imagery"]
    assert imagery["bounds"] == pytest.approx([-90, 0, 0, 66.51326])
    assert [imagery[key] for key in ("minZoom", "maxZoom", "tileSize", "tileCount")] == [1, 2, 512, 2]
    assert imagery["byteCount"] == 2 * len(data)


def test_attribution_becomes_plain_text(import_imagery, write_mbtiles, get_resource):
    import_imagery(write_mbtiles((0, 0, 0, GREEN_PNG), attribution='&copy; <a href="/terms">Survey</a>'))

    assert get_resource().json()["imagery"]["attribution"] == "© Survey"


def test_tile_rows_count_from_the_north(import_imagery, write_mbtiles, get_resource):
    import_imagery(write_mbtiles((12, 1171, 2528, GREEN_PNG)))

    assert get_resource("/tiles/12/1171/1567").content == GREEN_PNG


@pytest.mark.parametrize(
    ("image_format", "expected_type"), [("JPEG", "image/jpeg"), ("PNG", "image/png"), ("WEBP", "image/webp")]
)
def test_media_type_is_read_from_the_tile(
    import_imagery, write_mbtiles, get_resource, image_format, expected_type
):
    import_imagery(write_mbtiles((0, 0, 0, create_image(image_format)), format="png"))

    assert get_resource("/tiles/0/0/0").headers["Content-Type"] == expected_type


def test_missing_tile_has_no_content(get_resource):
    assert get_resource("/tiles/3/1/1").status_code == 204


def test_tile_index_beyond_the_grid_is_refused(get_resource):
    assert get_resource("/tiles/3/99999999999/1").status_code == 422


@pytest.mark.parametrize("path", ["map-style", "tiles/0/0/0"])
def test_imagery_is_only_for_the_airports_organisation(client, outsider, airport, path):
    url = f"/airports/{airport.id}/{path}"

    assert (client.get(url).status_code, outsider.get(url).status_code) == (401, 404)


@pytest.mark.parametrize(
    ("query", "base_url"),
    [("", "https://flarepath.example"), ("?baseUrl=https://a.example", "https://a.example")],
)
def test_map_style_names_the_versioned_tile_url(import_imagery, write_mbtiles, get_resource, query, base_url):
    import_imagery(write_mbtiles((0, 0, 0, GREEN_PNG)))

    airport = get_resource().json()
    assert get_resource(f"/map-style{query}").json()["sources"]["imagery"]["tiles"] == [
        f"{base_url}/airports/{airport['id']}/tiles/{{z}}/{{x}}/{{y}}?v={airport['imagery']['version']}"
    ]


def test_version_changes_only_with_the_tiles(import_imagery, write_mbtiles, get_resource):
    versions = []
    for data in (GREEN_PNG, GREEN_PNG, RED_PNG):
        import_imagery(write_mbtiles((0, 0, 0, data)))
        versions.append(get_resource().json()["imagery"]["version"])

    assert versions[0] == versions[1] != versions[2]


def test_import_removes_the_previous_tiles(import_imagery, write_mbtiles, get_resource):
    import_imagery(write_mbtiles((0, 0, 0, GREEN_PNG)))

    import_imagery(write_mbtiles((1, 0, 0, GREEN_PNG)))

    assert get_resource("/tiles/0/0/0").status_code == 204


def test_last_file_wins_where_files_overlap(import_imagery, write_mbtiles, get_resource):
    import_imagery(write_mbtiles((0, 0, 0, GREEN_PNG)), write_mbtiles((0, 0, 0, RED_PNG), (0, 0, 0, RED_PNG)))

    assert get_resource("/tiles/0/0/0").content == RED_PNG


def test_lights_outside_the_imagery_are_counted(import_imagery, write_mbtiles, factory, airport):
    factory.create_light(airport, "INSIDE", lon=-0.5)
    factory.create_light(airport, "OUTSIDE", lon=0.5)

    result = import_imagery(write_mbtiles((2, 1, 2, GREEN_PNG)))

    assert result.stdout == "Tiles: 1 at zoom 2 to 2, 0.0 MB\nWarning: lights outside the imagery: 1\n"


@pytest.mark.parametrize(
    ("tile", "metadata", "expected_cause"),
    [
        ((0, 0, 0, b"\x1a\x02"), {"format": "pbf"}, "holds vector tiles"),
        ((0, 0, 0, gzip.compress(b"\x1a\x02")), {}, "holds vector tiles"),
        (
            (0, 0, 0, b"<html>"),
            {},
            "zoom_level=0, tile_column=0, tile_row=0 is not a JPEG, PNG or WebP image",
        ),
        ((1, 2, 0, RED_PNG), {}, "is outside the Web Mercator grid"),
        ((None, 0, 0, RED_PNG), {}, "is outside the Web Mercator grid"),
        ((0, 0, 0, None), {}, "there are no tiles"),
    ],
)
def test_invalid_tileset_keeps_the_previous_imagery(
    import_imagery, write_mbtiles, get_resource, tile, metadata, expected_cause
):
    import_imagery(write_mbtiles((0, 0, 0, GREEN_PNG)))

    result = import_imagery(write_mbtiles(tile, **metadata))

    assert expected_cause in result.stderr
    assert get_resource("/tiles/0/0/0").content == GREEN_PNG


def test_file_that_is_not_mbtiles_is_refused(import_imagery, tmp_path):
    path = tmp_path / "aerial.png"
    path.write_bytes(GREEN_PNG)

    assert "aerial.png is not a valid MBTiles file" in import_imagery(path).stderr
