from rest_framework.exceptions import ErrorDetail

EMPTY_MESSAGE = "This can't be empty."
INVALID_CHARACTER_MESSAGE = "This has a character that we can't save. Try typing it again."
LARGE_NUMBER_MESSAGE = "That number has too many digits."

# Replaces DRF's wording where it is written for developers.
MESSAGES_BY_CODE: dict[str | None, str] = {
    "not_authenticated": "Sign in to continue.",
    "throttled": "That's too many tries for now. Please wait a while and try again.",
    "required": EMPTY_MESSAGE,
    "blank": EMPTY_MESSAGE,
    "empty": EMPTY_MESSAGE,
    "null": EMPTY_MESSAGE,
    "invalid_choice": "Choose one of the options.",
    "null_characters_not_allowed": INVALID_CHARACTER_MESSAGE,
    "surrogate_characters_not_allowed": INVALID_CHARACTER_MESSAGE,
    "max_digits": LARGE_NUMBER_MESSAGE,
    "max_whole_digits": LARGE_NUMBER_MESSAGE,
}


def get_user_message(detail: object) -> str:
    if isinstance(detail, ErrorDetail) and detail.code in MESSAGES_BY_CODE:
        return MESSAGES_BY_CODE[detail.code]
    # A message can quote the input, which may hold a lone surrogate that UTF-8 cannot encode.
    return str(detail).encode(errors="replace").decode()


def flatten_messages(detail: object) -> list[str]:
    """Return the distinct messages of a field and of everything nested in it."""
    if isinstance(detail, dict):
        return flatten_messages(list(detail.values()))
    if isinstance(detail, list):
        return list(dict.fromkeys(text for child in detail for text in flatten_messages(child)))
    return [get_user_message(detail)]
