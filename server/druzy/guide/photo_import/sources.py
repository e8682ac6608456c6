"""Where `import_guide_photos` reads photos from."""

from http import HTTPStatus
from http.client import HTTPException
from pathlib import Path
from time import sleep
from typing import Protocol
from urllib.error import HTTPError
from urllib.parse import quote
from urllib.request import build_opener

from druzy.core.starter_content import Entry

COMMONS_URL = "https://commons.wikimedia.org"
# Commons serves only its standard thumbnail widths. This is the largest that we would not shrink.
COMMONS_THUMBNAIL_WIDTH_PX = 960
REQUEST_INTERVAL_SECONDS = 1
REQUEST_TIMEOUT_SECONDS = 30
DEFAULT_RETRY_DELAY_SECONDS = 60
MAX_ATTEMPT_COUNT = 3


class PhotoNotFoundError(Exception):
    """The source lacks one photo. The import continues with the next."""


class SourceUnavailableError(Exception):
    """The source cannot be used at present. The import stops."""


class PhotoSource(Protocol):
    def read_photo(self, credit: Entry) -> bytes: ...


class DirectorySource:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def read_photo(self, credit: Entry) -> bytes:
        path: Path = self.directory / credit["path"]
        if not path.is_file():
            raise PhotoNotFoundError(f"{path} does not exist")
        return path.read_bytes()


class CommonsSource:
    """Downloads one thumbnail at a time, under a User-Agent that says whom to contact."""

    def __init__(self, contact: str) -> None:
        self.opener = build_opener()
        self.opener.addheaders = [("User-Agent", f"DruzyGuidePhotoBot/1.0 ({contact})")]

    def read_photo(self, credit: Entry) -> bytes:
        file_name = quote(credit["commons_file_name"], safe="")
        if not file_name:
            raise PhotoNotFoundError("not hosted on Commons")
        return self.download_file(
            f"{COMMONS_URL}/wiki/Special:FilePath/{file_name}?width={COMMONS_THUMBNAIL_WIDTH_PX}"
        )

    def download_file(self, url: str) -> bytes:
        delay_seconds = REQUEST_INTERVAL_SECONDS
        for _ in range(MAX_ATTEMPT_COUNT):
            sleep(delay_seconds)
            try:
                with self.opener.open(url, timeout=REQUEST_TIMEOUT_SECONDS) as response:
                    return bytes(response.read())
            except HTTPError as error:
                with error:
                    delay_seconds = get_retry_delay_seconds(error)
            except (HTTPException, OSError) as error:
                raise SourceUnavailableError(f"GET {url} failed: {error}") from error
        raise SourceUnavailableError(f"GET {url} was refused {MAX_ATTEMPT_COUNT} times")


def get_retry_delay_seconds(error: HTTPError) -> int:
    """Return how long Commons asks us to wait, or raise if a retry would not help."""
    if error.code == HTTPStatus.NOT_FOUND:
        raise PhotoNotFoundError("no longer on Commons") from error
    if error.code not in (HTTPStatus.TOO_MANY_REQUESTS, HTTPStatus.SERVICE_UNAVAILABLE):
        raise SourceUnavailableError(f"GET {error.url} answered status={error.code}") from error
    retry_after = error.headers.get("Retry-After", "")
    return int(retry_after) if retry_after.isdecimal() else DEFAULT_RETRY_DELAY_SECONDS
