from threading import Thread

import pytest
import yaml
from django.core.management import CommandError, call_command

from druzy.guide.models import CrystalPhoto
from druzy.guide.photo_import import importer, sources
from druzy.guide.services import save_crystal
from druzy.guide.tests.factories import CrystalFactory
from druzy.guide.tests.fake_commons import RETRY_AFTER_SECONDS, FakeCommonsServer
from druzy.photos.tests.uploads import build_image_bytes

CREDITS = [
    {"path": "1.jpg", "commons_file_name": "Améthyste 1.jpg", "author": "Ada", "licence": "CC0"},
    {"path": "2.jpg", "commons_file_name": "Geode.jpg", "author": "Mary", "licence": "CC BY 4.0"},
    {"path": "3.jpg", "commons_file_name": "", "author": "Inge", "licence": "CC0"},
]


@pytest.fixture(autouse=True)
def crystal(db, tmp_path, monkeypatch):
    credits_path = tmp_path / "photos.yaml"
    credits_path.write_text(yaml.dump({"amethyst": CREDITS}))
    monkeypatch.setattr(importer, "PHOTO_CREDITS_PATH", credits_path)
    return CrystalFactory(name="Amethyst")


@pytest.fixture(autouse=True)
def delays(monkeypatch):
    recorded_delays = []
    monkeypatch.setattr(sources, "sleep", recorded_delays.append)
    return recorded_delays


@pytest.fixture(autouse=True)
def commons(monkeypatch):
    with FakeCommonsServer() as server:
        monkeypatch.setattr(sources, "COMMONS_URL", f"http://127.0.0.1:{server.server_port}")
        monkeypatch.setenv("no_proxy", "127.0.0.1")
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture
def photo_directory(tmp_path):
    for credit in CREDITS:
        (tmp_path / credit["path"]).write_bytes(build_image_bytes())
    return tmp_path


def import_from_directory(directory):
    call_command("import_guide_photos", "--directory", directory)


def import_from_commons():
    call_command("import_guide_photos", "--commons", "ops@example.com")


def get_imported_authors():
    return list(CrystalPhoto.objects.values_list("author", flat=True))


def test_photos_are_imported_in_order_with_credit(photo_directory):
    import_from_directory(photo_directory)

    assert get_imported_authors() == ["Ada", "Mary", "Inge"]


def test_import_shows_progress(photo_directory, capsys):
    import_from_directory(photo_directory)

    assert "[2/3] 2.jpg imported" in capsys.readouterr().out


def test_missing_file_is_skipped(photo_directory):
    (photo_directory / "1.jpg").unlink()

    import_from_directory(photo_directory)

    assert get_imported_authors() == ["Mary", "Inge"]


def test_damaged_file_is_reported(photo_directory, capsys):
    (photo_directory / "1.jpg").write_text("damaged")

    import_from_directory(photo_directory)

    assert "[1/3] 1.jpg skipped" in capsys.readouterr().err


def test_missing_directory_is_refused(tmp_path):
    with pytest.raises(CommandError, match="does not exist"):
        import_from_directory(tmp_path / "missing")


def test_photo_removed_by_editor_is_not_imported_again(crystal, photo_directory):
    import_from_directory(photo_directory)
    save_crystal(crystal, photos=[])

    import_from_directory(photo_directory)

    assert get_imported_authors() == []


def test_photos_of_deleted_crystal_are_left_out(crystal, photo_directory):
    crystal.delete()

    import_from_directory(photo_directory)

    assert get_imported_authors() == []


def test_download_requests_standard_thumbnail_width(commons):
    import_from_commons()

    assert commons.requested_paths == [
        "/wiki/Special:FilePath/Am%C3%A9thyste%201.jpg?width=960",
        "/wiki/Special:FilePath/Geode.jpg?width=960",
    ]


def test_download_names_contact_in_user_agent(commons):
    import_from_commons()

    assert commons.user_agents == {"DruzyGuidePhotoBot/1.0 (ops@example.com)"}


def test_tall_download_is_shrunk_to_photo_limit():
    import_from_commons()

    assert CrystalPhoto.objects.first().photo.height == 1024


def test_download_pauses_before_each_file(delays):
    import_from_commons()

    assert delays == [1, 1]


def test_rate_limited_download_waits_for_retry_after(commons, delays):
    commons.queued_statuses = [429]

    import_from_commons()

    assert delays == [1, RETRY_AFTER_SECONDS, 1]


def test_file_deleted_from_commons_is_skipped(commons):
    commons.queued_statuses = [404]

    import_from_commons()

    assert get_imported_authors() == ["Mary"]


@pytest.mark.parametrize("statuses", [[403], [429, 429, 429]])
def test_refusal_stops_download(commons, statuses):
    commons.queued_statuses = list(statuses)

    with pytest.raises(CommandError, match="again to resume"):
        import_from_commons()

    assert len(commons.requested_paths) == len(statuses)


def test_connection_failure_stops_download(monkeypatch, closed_port):
    monkeypatch.setattr(sources, "COMMONS_URL", f"http://127.0.0.1:{closed_port}")

    with pytest.raises(CommandError, match="refused"):
        import_from_commons()


def test_interrupted_download_resumes_with_missing_photo(commons):
    commons.queued_statuses = [302, 500]
    with pytest.raises(CommandError):
        import_from_commons()
    commons.requested_paths.clear()

    import_from_commons()

    assert commons.requested_paths == ["/wiki/Special:FilePath/Geode.jpg?width=960"]


def test_oversized_file_is_reported_with_limit(photo_directory, capsys):
    (photo_directory / "1.jpg").write_bytes(build_image_bytes(size=(8193, 1)))

    import_from_directory(photo_directory)

    assert "MAX_SOURCE_EDGE_PX=8192" in capsys.readouterr().err
