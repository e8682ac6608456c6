import pytest
from django.db import connection
from django.db.migrations.executor import MigrationExecutor

from druzy.photos.file_deletions import filter_due_deletions


def migrate_photos(migration_name):
    """Return the models as they are after the migration."""
    return MigrationExecutor(connection).migrate([("photos", migration_name)]).apps


@pytest.mark.django_db
def test_file_deletion_from_first_release_is_due():
    previous_model = migrate_photos("0001_initial").get_model("photos", "PendingFileDeletion")
    previous_model.objects.create(file_name="photos/1.jpg")

    migrate_photos("0002_file_deletion_due_at")

    assert filter_due_deletions().get().file_name == "photos/1.jpg"
