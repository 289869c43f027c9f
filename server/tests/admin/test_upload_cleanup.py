from datetime import timedelta
from uuid import UUID

import pytest

from caposaldo.attachments.service import find_missing_attachment_ids
from caposaldo.core.storage import MediaStorage
from caposaldo.jobs.celery_app import create_celery_app
from caposaldo.tables import Attachment
from tests.support.api import build_write, create_object, delete_object, push_write, update_object, upload_photo
from tests.support.factories import save_row


@pytest.fixture
def upload_old_photo(session, operator_client):
    def upload_old_photo(age_days=31):
        attachment = session.get_one(Attachment, UUID(upload_photo(operator_client).json()["localId"]))
        attachment.created_at -= timedelta(days=age_days)
        return save_row(session, attachment)

    return upload_old_photo


@pytest.fixture
def clean_uploads(settings):
    return lambda: create_celery_app(settings, print, "memory://").tasks["clean_uploads"].apply(throw=True)


def is_served(client, attachment):
    return client.get(f"/attachments/{attachment.id}").status_code == 200


def test_old_unreferenced_upload_loses_both_files(upload_old_photo, clean_uploads, storage):
    attachment = upload_old_photo()

    clean_uploads()

    assert not storage.has_file(attachment.storage_key)
    assert not storage.has_file(attachment.thumbnail_storage_key)


def test_device_is_asked_for_a_removed_upload(upload_old_photo, clean_uploads, operator_client, hydrants):
    attachment_id = str(upload_old_photo().id)
    clean_uploads()

    response = push_write(operator_client, build_write(hydrants, attachmentIds=[attachment_id]))

    assert response.json()["missingAttachmentIds"] == [attachment_id]


def test_recent_unreferenced_upload_is_kept(upload_old_photo, clean_uploads, operator_client):
    attachment = upload_old_photo(age_days=29)

    clean_uploads()

    assert is_served(operator_client, attachment)


def test_photo_of_a_live_object_is_kept(upload_old_photo, clean_uploads, operator_client, hydrants):
    attachment = upload_old_photo()
    create_object(operator_client, hydrants, attachmentIds=[str(attachment.id)])

    clean_uploads()

    assert is_served(operator_client, attachment)


def test_photo_of_an_earlier_revision_is_kept(upload_old_photo, clean_uploads, operator_client, hydrants):
    attachment = upload_old_photo()
    object_id = create_object(operator_client, hydrants, attachmentIds=[str(attachment.id)])
    update_object(operator_client, hydrants, object_id, 1, attachmentIds=[])

    clean_uploads()

    assert is_served(operator_client, attachment)


def test_photo_of_a_deleted_object_is_kept(upload_old_photo, clean_uploads, operator_client, hydrants):
    attachment = upload_old_photo()
    delete_object(operator_client, create_object(operator_client, hydrants, attachmentIds=[str(attachment.id)]), 1)

    clean_uploads()

    assert is_served(operator_client, attachment)


def test_upload_that_an_uncommitted_write_has_checked_is_kept(session, upload_old_photo, clean_uploads, storage):
    attachment = upload_old_photo()
    find_missing_attachment_ids(session, attachment.project_id, [attachment.id])

    clean_uploads()

    assert storage.has_file(attachment.storage_key)


def test_photo_uploaded_again_during_the_run_keeps_its_file(
    upload_old_photo, clean_uploads, operator_client, monkeypatch
):
    attachments = [upload_old_photo(), upload_old_photo()]
    delete_file = MediaStorage.delete_file
    uploaded_again = []

    def upload_other_photo_and_delete(storage, key):
        if not uploaded_again:
            uploaded_again.extend(attachment for attachment in attachments if attachment.storage_key != key)
            upload_photo(operator_client, localId=str(uploaded_again[0].id))
        delete_file(storage, key)

    monkeypatch.setattr(MediaStorage, "delete_file", upload_other_photo_and_delete)

    clean_uploads()

    assert is_served(operator_client, uploaded_again[0])
