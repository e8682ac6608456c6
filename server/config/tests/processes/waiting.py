import time

# Only a failing test waits this long.
TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05


def wait_until(get_value):
    """Return the first truthy result of `get_value`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"no result within {TIMEOUT_SECONDS=}"
        time.sleep(POLL_INTERVAL_SECONDS)
    return value
