from django.utils.crypto import salted_hmac


def hash_secret(value: str) -> str:
    """Hash under SECRET_KEY, so a database dump alone cannot brute-force a short code."""
    return salted_hmac("foyer.authentication", value, algorithm="sha256").hexdigest()
