import errno
from io import BytesIO
from pathlib import Path

import pytest
from fsspec.implementations.local import LocalFileSystem
from PIL import ExifTags, Image

from caposaldo.core.storage import MediaStorage
from tests.support.api import build_image, build_write, create_id, push_write, upload_photo

MAX_ATTACHMENT_BYTES = 15_000_000


def download_thumbnail(client, attachment_id):
    return Image.open(BytesIO(client.get(f"/attachments/{attachment_id}", params={"size": "thumbnail"}).content))


def pad_image(size_bytes):
    return build_image().ljust(size_bytes, b"\0")


@pytest.mark.parametrize(("image_format", "mime_type"), [("JPEG", "image/jpeg"), ("PNG", "image/png")])
def test_photo_downloads_byte_for_byte(image_format, mime_type, operator_client):
    content = build_image(image_format=image_format)
    attachment_id = upload_photo(operator_client, content).json()["localId"]

    response = operator_client.get(f"/attachments/{attachment_id}")

    assert (response.content, response.headers["Content-Type"]) == (content, mime_type)


def test_thumbnail_is_reduced_and_upright(operator_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    attachment_id = upload_photo(operator_client, build_image((1600, 1200), exif=exif)).json()["localId"]

    assert download_thumbnail(operator_client, attachment_id).size == (300, 400)


def test_repeated_upload_returns_the_same_key(operator_client):
    first_body = upload_photo(operator_client).json()

    assert upload_photo(operator_client, localId=first_body["localId"]).json() == first_body


def test_photo_whose_file_is_lost_returns_404(operator_client, storage):
    body = upload_photo(operator_client).json()
    storage.delete_file(body["remoteKey"])

    assert operator_client.get(f"/attachments/{body['localId']}").status_code == 404


def test_repeated_upload_replaces_a_lost_file(operator_client, storage):
    body = upload_photo(operator_client).json()
    storage.delete_file(body["remoteKey"])

    upload_photo(operator_client, localId=body["localId"])

    assert operator_client.get(f"/attachments/{body['localId']}").content == build_image()


def test_failed_write_leaves_no_partial_file(tmp_path, monkeypatch):
    def write_until_disk_is_full(_filesystem, path, content):
        Path(path).write_bytes(content[:1])
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(LocalFileSystem, "pipe_file", write_until_disk_is_full)

    with pytest.raises(OSError, match="No space left"):
        MediaStorage(str(tmp_path)).write_file("photo", b"content")

    assert list(tmp_path.iterdir()) == []


def test_other_content_cannot_replace_a_photo(operator_client):
    attachment_id = upload_photo(operator_client).json()["localId"]

    response = upload_photo(operator_client, build_image(color="red"), localId=attachment_id)

    assert response.json()["code"] == "checksumMismatch"
    assert operator_client.get(f"/attachments/{attachment_id}").content == build_image()


def test_upload_with_a_wrong_checksum_is_rejected(operator_client):
    assert upload_photo(operator_client, sha256="0" * 64).json()["code"] == "checksumMismatch"


@pytest.mark.parametrize(
    "content",
    [b"<html></html>", b"", build_image((640, 480))[:-2000], build_image(image_format="GIF")],
    ids=["html", "empty", "truncated", "gif"],
)
def test_file_that_is_not_a_photo_returns_422(content, operator_client):
    response = upload_photo(operator_client, content)

    assert (response.status_code, response.json()["code"]) == (422, "invalidImage")


def test_photo_with_damaged_metadata_returns_422(operator_client):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "text"})
    make_tag, resolution_tag = (tag.to_bytes(2) + b"\0\2" for tag in (ExifTags.Base.Make, ExifTags.Base.XResolution))
    content = build_image(exif=exif).replace(make_tag, resolution_tag)

    assert upload_photo(operator_client, content).json()["code"] == "invalidImage"


def test_small_file_with_too_many_pixels_is_rejected(operator_client):
    content = BytesIO()
    Image.new("1", (8000, 8000)).save(content, "PNG")

    assert upload_photo(operator_client, content.getvalue()).json()["code"] == "imageTooLarge"


def test_photo_at_the_size_limit_is_accepted(operator_client):
    assert upload_photo(operator_client, pad_image(MAX_ATTACHMENT_BYTES)).status_code == 200


@pytest.mark.parametrize("excess_bytes", [1, 1_000_000])
def test_photo_over_the_size_limit_returns_413(excess_bytes, operator_client):
    response = upload_photo(operator_client, pad_image(MAX_ATTACHMENT_BYTES + excess_bytes))

    assert (response.status_code, response.json()["code"]) == (413, "attachmentTooLarge")


def test_object_write_names_the_photos_that_the_server_lacks(operator_client, hydrants):
    uploaded_id = upload_photo(operator_client).json()["localId"]
    missing_id = create_id()

    response = push_write(operator_client, build_write(hydrants, attachmentIds=[uploaded_id, missing_id]))

    assert response.json()["missingAttachmentIds"] == [missing_id]
