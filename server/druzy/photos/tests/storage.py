from contextlib import contextmanager


@contextmanager
def interrupt_storage(media_directory):
    """Put a file where storage expects its directory, so that every operation fails."""
    moved_directory = media_directory.rename(media_directory.with_name("moved"))
    media_directory.touch()
    yield
    media_directory.unlink()
    moved_directory.rename(media_directory)
