from druzy.identification.references import refresh_identifiable_flags


def load_content() -> None:
    refresh_identifiable_flags()
