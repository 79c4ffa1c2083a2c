"""Finds the messages in source files with Babel, since `makemessages` needs GNU gettext."""

from io import BytesIO
from pathlib import Path

from babel.messages import Catalog
from babel.messages.extract import DEFAULT_KEYWORDS, extract
from django.utils.translation import templatize

TEMPLATE_SUFFIXES = {".html", ".txt"}
SOURCE_SUFFIXES = {".py", *TEMPLATE_SUFFIXES}
# The console is English. Its gettext calls repeat the messages of Django's admin.
EXCLUDED_DIRECTORY_NAMES = {"console", "tests"}
KEYWORDS = {
    **DEFAULT_KEYWORDS,
    **{f"{name}_lazy": arguments for name, arguments in DEFAULT_KEYWORDS.items()},
}


def read_python_source(path: Path) -> str:
    """Return the file's text. A template becomes the gettext calls that its tags make."""
    source = path.read_text(encoding="utf-8")
    if path.suffix not in TEMPLATE_SUFFIXES:
        return source
    # Python's tokenizer rejects a template's indentation.
    return "\n".join(line.strip() for line in templatize(source).splitlines())


def list_source_paths(source_directory: Path) -> list[Path]:
    return sorted(
        path
        for path in source_directory.rglob("*")
        if path.suffix in SOURCE_SUFFIXES
        and EXCLUDED_DIRECTORY_NAMES.isdisjoint(path.relative_to(source_directory).parts)
    )


def extract_messages(source_directory: Path) -> Catalog:
    template = Catalog()
    for path in list_source_paths(source_directory):
        source = BytesIO(read_python_source(path).encode())
        calls = extract("python", source, KEYWORDS, comment_tags=["Translators:"])
        for _line_number, message_id, comments, context in calls:
            template.add(message_id, auto_comments=comments, context=context)
    return template
