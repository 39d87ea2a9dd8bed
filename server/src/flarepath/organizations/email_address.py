from email_validator import validate_email


def normalize_email(text: str) -> str:
    """Return the trimmed, lower-case address. Raise ValueError with the cause if `text` is malformed."""
    return validate_email(text.strip(), check_deliverability=False).normalized.lower()
