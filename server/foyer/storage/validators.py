from django.core.exceptions import ValidationError
from django.core.files import File

MAX_FILE_MEGABYTES = 20
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024


def validate_file_size(file: File) -> None:
    if file.size == 0:
        raise ValidationError("The submitted file is empty.")
    if file.size > MAX_FILE_BYTES:
        raise ValidationError(f"Choose a file of up to {MAX_FILE_MEGABYTES} MB.")
