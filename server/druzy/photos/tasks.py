from celery import shared_task

from druzy.photos.file_deletions import complete_file_deletions, filter_due_deletions

# Small, so that identifications run between the batches of a deleted account's files.
FILE_BATCH_SIZE = 20


@shared_task
def delete_due_files() -> None:
    """Delete one batch of files. After a storage fault, the next run finds the same ones."""
    batch = list(filter_due_deletions()[:FILE_BATCH_SIZE])
    complete_file_deletions(batch)
    if len(batch) == FILE_BATCH_SIZE:
        delete_due_files.delay()
