"""One-time codes, which prove control of an e-mail address for one purpose.

Every wrong guess counts against each code that it is compared with. The send limits therefore
also bound guessing, at MAX_SENDS_PER_ADDRESS * MAX_FAILURES_PER_CODE guesses per window.
"""

import string
from datetime import timedelta
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import connection, transaction
from django.db.models import F, QuerySet
from django.utils import timezone
from django.utils.crypto import constant_time_compare, get_random_string
from django.utils.translation import gettext as _

from foyer.accounts.models import User, normalize_email
from foyer.authentication.hashing import hash_secret
from foyer.authentication.mail import build_code_message, send_messages
from foyer.authentication.models import CodePurpose, SignInCode
from foyer.core.errors import RateLimitError, UnavailableError
from foyer.tenants.queries import list_addressed_memberships

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILURES_PER_CODE = 5
REPEAT_WINDOW = timedelta(minutes=1)
RATE_LIMIT_WINDOW = timedelta(hours=1)
MAX_SENDS_PER_ADDRESS_AND_CLIENT = 6
MAX_SENDS_PER_ADDRESS = 24
MAX_UNKNOWN_SENDS_PER_CLIENT = 20


def lock_address(email: str) -> None:
    """Serialise the use of codes for `email` until commit, so that its limits are exact."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [email])


def hash_code(code_id: UUID, digits: str) -> str:
    return hash_secret(f"{code_id}:{digits}")


def list_recent_codes() -> QuerySet[SignInCode]:
    return SignInCode.objects.filter(created_at__gt=timezone.now() - RATE_LIMIT_WINDOW)


def check_send_limits(row: SignInCode) -> None:
    address_codes = list_recent_codes().filter(email=row.email, purpose=row.purpose)
    client_codes = address_codes.filter(client_hash=row.client_hash)
    if (
        client_codes.count() >= MAX_SENDS_PER_ADDRESS_AND_CLIENT
        or address_codes.count() >= MAX_SENDS_PER_ADDRESS
    ):
        raise RateLimitError("too_many_codes", _("Too many codes requested. Try again in an hour."))


def is_known_address(email: str) -> bool:
    user = User.objects.filter(email=email).first()
    return user is not None and (user.is_operator or list_addressed_memberships(user).exists())


def is_send_suppressed(row: SignInCode) -> bool:
    codes = list_recent_codes().filter(client_hash=row.client_hash, is_unknown_address=True)
    return row.is_unknown_address and codes.count() > MAX_UNKNOWN_SENDS_PER_CLIENT


def find_repeated_code(row: SignInCode) -> SignInCode | None:
    """Return the code that the same page has just had sent to the same address."""
    codes = SignInCode.objects.filter(
        email=row.email, created_at__gt=timezone.now() - REPEAT_WINDOW
    )
    return codes.filter(purpose=row.purpose, page_hash=row.page_hash).first()


def send_code(
    purpose: CodePurpose,
    email: str,
    client_key: str,
    invited_membership_id: UUID | None = None,
    page_token: str = "",
) -> UUID:
    """Send a code to `email` and return its id. A repeat with one `page_token` sends nothing.

    The result is the same for known and unknown addresses: past the limit of `client_key`, mail
    to an unknown address is dropped without an error.
    """
    email = normalize_email(email)
    digits = get_random_string(CODE_LENGTH, string.digits)
    row = SignInCode(
        email=email,
        purpose=purpose,
        client_hash=hash_secret(client_key),
        page_hash=hash_secret(page_token) if page_token else "",
        is_unknown_address=not is_known_address(email),
        invited_membership_id=invited_membership_id,
    )
    row.code_hash = hash_code(row.id, digits)
    with transaction.atomic():
        lock_address(email)
        if page_token and (repeated_code := find_repeated_code(row)):
            return repeated_code.id
        check_send_limits(row)
        row.save()
    messages = [] if is_send_suppressed(row) else [build_code_message(purpose, email, digits)]
    try:
        send_messages(messages)
    except UnavailableError:
        # An unsent code must not count towards the send limits.
        row.delete()
        raise
    return row.id


def get_code_row(usable_codes: QuerySet[SignInCode], code_id: UUID) -> SignInCode:
    row = usable_codes.filter(id=code_id).first()
    if row is None:
        raise ValidationError(_("That code has expired. Ask for a new one."), code="code_expired")
    return row


def consume_code(
    purpose: CodePurpose, code_id: UUID, code: str, required_client_key: str | None = None
) -> SignInCode:
    """Delete and return the row that `code` matches. Call it outside a transaction.

    `code` may be any usable one that the requester of `code_id` has had sent to that address.
    """
    digits = "".join(filter(str.isdigit, code))
    usable_codes = SignInCode.objects.filter(
        purpose=purpose,
        created_at__gt=timezone.now() - CODE_LIFETIME,
        failed_attempt_count__lt=MAX_FAILURES_PER_CODE,
    )
    if required_client_key:
        usable_codes = usable_codes.filter(client_hash=hash_secret(required_client_key))
    with transaction.atomic():
        lock_address(get_code_row(usable_codes, code_id).email)
        # Read again: a concurrent attempt may have changed the row before the lock was held.
        row = get_code_row(usable_codes, code_id)
        candidates = usable_codes.filter(email=row.email, client_hash=row.client_hash)
        for candidate in candidates:
            if constant_time_compare(candidate.code_hash, hash_code(candidate.id, digits)):
                candidate.delete()
                return candidate
        candidates.update(failed_attempt_count=F("failed_attempt_count") + 1)
    # Raised outside the transaction, so that the failed attempt is committed.
    raise ValidationError(_("That code is not right."), code="code_incorrect")


def delete_expired_codes() -> None:
    SignInCode.objects.filter(created_at__lte=timezone.now() - RATE_LIMIT_WINDOW).delete()
