import errno
from io import BytesIO
from unittest.mock import patch
from uuid import uuid4

import pytest
from PIL import Image

from tests.support.live_server import run_simultaneously
from tests.support.records import build_fault, build_inspection, get_refusal

TWO_MEGABYTES = 2 * 1024 * 1024


def encode_image(size=(640, 480), image_format="JPEG", **options):
    buffer = BytesIO()
    Image.linear_gradient("L").resize(size).convert("RGB").save(buffer, image_format, **options)
    return buffer.getvalue()


JPEG = encode_image()


@pytest.fixture
def key(engineer, light):
    key = str(uuid4())
    engineer.post("/faults", json=build_fault(light, photoKeys=[key])).raise_for_status()
    return key


def put_photo(client, key, content=JPEG):
    return client.put(f"/photos/{key}", files={"file": ("photo.jpg", content, "image/jpeg")})


def list_file_names(directory):
    return [path.name for path in directory.rglob("*") if path.is_file()]


def test_reply_echoes_the_key_and_size(engineer, key):
    response = put_photo(engineer, key)

    assert (response.status_code, response.json()) == (200, {"key": key, "size": len(JPEG)})


def test_colleague_downloads_the_same_bytes(engineer, second_engineer, key):
    put_photo(engineer, key)

    response = second_engineer.get(f"/photos/{key}")

    assert (response.headers["Content-Type"], response.content) == ("image/jpeg", JPEG)


def test_says_when_a_photo_has_not_arrived_yet(engineer, key):
    response = engineer.get(f"/photos/{key}")

    assert (response.status_code, response.json()["message"]) == (404, "This photo hasn't been uploaded yet.")


def test_simultaneous_repeated_uploads_store_one_file(engineer, key, media_directory):
    responses = run_simultaneously(lambda content: put_photo(engineer, key, content), [JPEG] * 5)

    assert [response.status_code for response in responses] == [200] * 5
    assert list_file_names(media_directory) == [f"{key}.jpg"]


def test_never_overwrites_a_stored_photo(engineer, key):
    put_photo(engineer, key)

    assert get_refusal(put_photo(engineer, key, encode_image((32, 32)))) == (409, "photo_conflict")
    assert engineer.get(f"/photos/{key}").content == JPEG


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(JPEG[:3], id="signature only"),
        pytest.param(JPEG[:200], id="truncated header"),
        pytest.param(JPEG[:-500], id="truncated scan"),
        pytest.param(JPEG[:-1], id="last byte missing"),
        pytest.param(encode_image(progressive=True)[:-100], id="truncated progressive"),
        pytest.param(encode_image(image_format="PNG"), id="PNG"),
    ],
)
def test_refuses_anything_but_a_whole_jpeg_and_accepts_the_retry(engineer, key, content):
    assert get_refusal(put_photo(engineer, key, content)) == (422, "invalid_photo")
    assert put_photo(engineer, key).status_code == 200


@pytest.mark.parametrize(("byte_count", "expected_status"), [(TWO_MEGABYTES - 1, 200), (TWO_MEGABYTES, 413)])
def test_file_must_be_under_two_megabytes(engineer, key, byte_count, expected_status):
    assert put_photo(engineer, key, JPEG.ljust(byte_count, b"\0")).status_code == expected_status


def test_refuses_a_small_file_with_excessive_dimensions(engineer, key):
    assert get_refusal(put_photo(engineer, key, encode_image((4097, 8)))) == (413, "photo_too_large")


def test_refuses_a_key_that_no_record_names(engineer):
    assert get_refusal(put_photo(engineer, uuid4())) == (404, "photo_not_found")


def test_only_the_records_author_uploads(supervisor, key):
    assert get_refusal(put_photo(supervisor, key)) == (403, "not_photo_author")


def test_another_organization_can_neither_read_nor_upload(engineer, outsider, key):
    put_photo(engineer, key)

    assert get_refusal(outsider.get(f"/photos/{key}")) == (404, "photo_not_found")
    assert get_refusal(put_photo(outsider, key)) == (404, "photo_not_found")


def test_record_that_names_another_authors_key_is_refused_and_claims_none(second_engineer, light, key):
    own_key = str(uuid4())

    response = second_engineer.post("/inspections", json=build_inspection(light, photoKeys=[own_key, key]))

    assert get_refusal(response) == (409, "photo_conflict")
    assert get_refusal(put_photo(second_engineer, own_key)) == (404, "photo_not_found")


def test_author_may_name_a_photo_in_a_second_record(engineer, light, key):
    assert engineer.post("/inspections", json=build_inspection(light, photoKeys=[key])).status_code == 201


@pytest.mark.parametrize("failing_call", ["os.fsync", "tempfile.SpooledTemporaryFile.write"])
def test_full_disk_is_retryable_and_leaves_no_file(engineer, key, media_directory, failing_call):
    with patch(failing_call, side_effect=OSError(errno.ENOSPC, "No space left on device")):
        assert get_refusal(put_photo(engineer, key)) == (503, "storage_unavailable")

    assert list_file_names(media_directory) == []
    assert put_photo(engineer, key).status_code == 200
