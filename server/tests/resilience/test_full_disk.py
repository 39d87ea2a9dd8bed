import resource
from contextlib import contextmanager
from uuid import uuid4

import pytest

from tests.support.photos import create_noise_jpeg
from tests.support.records import build_inspection, get_refusal


@contextmanager
def limit_file_size(byte_count):
    """Make the operating system fail a write part of the way through, as it does on a full disk."""
    limits = resource.getrlimit(resource.RLIMIT_FSIZE)
    resource.setrlimit(resource.RLIMIT_FSIZE, (byte_count, limits[1]))
    try:
        yield
    finally:
        resource.setrlimit(resource.RLIMIT_FSIZE, limits)


# An upload of over 1 MB is spooled to a temporary file before it reaches the media directory.
@pytest.mark.parametrize("side", [800, 1500], ids=["media_directory", "temporary_directory"])
def test_photo_that_does_not_fit_is_refused_and_can_be_sent_again(engineer, light, media_directory, side):
    key, content = str(uuid4()), create_noise_jpeg(side)
    engineer.post("/inspections", json=build_inspection(light, photoKeys=[key]))

    with limit_file_size(100_000):
        response = engineer.put(f"/photos/{key}", files={"file": content})

    assert get_refusal(response) == (503, "storage_unavailable")
    assert [path for path in media_directory.rglob("*") if path.is_file()] == []
    engineer.put(f"/photos/{key}", files={"file": content})
    assert engineer.get(f"/photos/{key}").content == content
