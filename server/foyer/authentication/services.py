"""Sign-in by a one-time code, shared by the app and the administration console."""

import string
from datetime import timedelta
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import connection, transaction
from django.db.models import QuerySet, Sum
from django.utils import timezone
from django.utils.crypto import constant_time_compare, get_random_string
from django.utils.translation import gettext

from foyer.accounts.models import User, normalize_email
from foyer.authentication.hashing import hash_secret
from foyer.authentication.invitations import accept_invitations
from foyer.authentication.mail import build_sign_in_message, send_messages
from foyer.authentication.models import SignInCode
from foyer.core.errors import RateLimitError, UnavailableError
from foyer.tenants.queries import list_user_memberships

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILURES_PER_CODE = 5
RATE_LIMIT_WINDOW = timedelta(hours=1)
MAX_SENDS_PER_ADDRESS = 6
MAX_FAILURES_PER_ADDRESS = 15
MAX_UNKNOWN_SENDS_PER_CLIENT = 20


def lock_address(email: str) -> None:
    """Serialise sign-in for `email` until the transaction ends, so its limits are exact."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [email])


def list_recent_codes() -> QuerySet[SignInCode]:
    return SignInCode.objects.filter(created_at__gt=timezone.now() - RATE_LIMIT_WINDOW)


def check_failure_limit(email: str) -> None:
    codes = list_recent_codes().filter(email=email)
    failure_count = codes.aggregate(total=Sum("failed_attempt_count", default=0))["total"]
    if failure_count >= MAX_FAILURES_PER_ADDRESS:
        raise RateLimitError("too_many_attempts", "Too many wrong codes. Try again in an hour.")


def check_send_limit(email: str) -> None:
    if list_recent_codes().filter(email=email).count() >= MAX_SENDS_PER_ADDRESS:
        raise RateLimitError("too_many_codes", "Too many codes requested. Try again in an hour.")


def is_known_address(email: str) -> bool:
    user = User.objects.filter(email=email).first()
    return user is not None and (user.is_operator or list_user_memberships(user).exists())


def is_send_suppressed(sign_in_code: SignInCode) -> bool:
    client_hash = sign_in_code.unknown_address_client_hash
    if not client_hash:
        return False
    send_count = list_recent_codes().filter(unknown_address_client_hash=client_hash).count()
    return send_count > MAX_UNKNOWN_SENDS_PER_CLIENT


def start_sign_in(email: str, client_address: str) -> UUID:
    """Send a code to `email` and return the sign-in id.

    The result is the same for known and unknown addresses: past the client's limit, mail to
    an unknown address is dropped without an error.
    """
    email = normalize_email(email)
    code = get_random_string(CODE_LENGTH, string.digits)
    sign_in_code = SignInCode(email=email)
    sign_in_code.code_hash = hash_secret(f"{sign_in_code.id}:{code}")
    if not is_known_address(email):
        sign_in_code.unknown_address_client_hash = hash_secret(client_address)
    with transaction.atomic():
        lock_address(email)
        check_failure_limit(email)
        check_send_limit(email)
        sign_in_code.save()
    messages = [] if is_send_suppressed(sign_in_code) else [build_sign_in_message(email, code)]
    try:
        send_messages(messages)
    except UnavailableError:
        # An unsent code must not count towards MAX_SENDS_PER_ADDRESS.
        sign_in_code.delete()
        raise
    return sign_in_code.id


def get_usable_code(sign_in_id: UUID) -> SignInCode:
    sign_in_code = SignInCode.objects.filter(
        id=sign_in_id,
        created_at__gt=timezone.now() - CODE_LIFETIME,
        failed_attempt_count__lt=MAX_FAILURES_PER_CODE,
    ).first()
    if sign_in_code is None:
        raise ValidationError(
            gettext("That code has expired. Ask for a new one."), code="code_expired"
        )
    return sign_in_code


def verify_sign_in(sign_in_id: UUID, code: str) -> User:
    """Consume the code, activate the address's invitations and return its user."""
    digits = "".join(filter(str.isdigit, code))
    with transaction.atomic():
        lock_address(get_usable_code(sign_in_id).email)
        # Read again: a concurrent attempt may have changed the row before the lock was held.
        sign_in_code = get_usable_code(sign_in_id)
        check_failure_limit(sign_in_code.email)
        if constant_time_compare(sign_in_code.code_hash, hash_secret(f"{sign_in_id}:{digits}")):
            user, _ = User.objects.get_or_create(email=sign_in_code.email)
            accept_invitations(user, list_user_memberships(user))
            sign_in_code.delete()
            return user
        sign_in_code.failed_attempt_count += 1
        sign_in_code.save(update_fields=["failed_attempt_count"])
    # Raised outside the transaction, so that the failed attempt is committed.
    raise ValidationError(gettext("That code is not right."), code="code_incorrect")


def delete_expired_codes() -> None:
    SignInCode.objects.filter(created_at__lte=timezone.now() - RATE_LIMIT_WINDOW).delete()
