from pathlib import Path
from typing import Any

from django.conf import settings
from django.core.management import BaseCommand, CommandError, CommandParser

from dev.translations.catalogs import update_catalog
from dev.translations.checks import check_catalog
from dev.translations.extraction import extract_messages
from foyer.core.locales import FALLBACK_LANGUAGE


class Command(BaseCommand):
    help = "Update each language's catalogue from the source, compile it, and list its errors."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--check", action="store_true", help="List errors and write nothing.")

    def handle(self, *args: Any, **options: Any) -> None:
        template = extract_messages(settings.BASE_DIR / "foyer")
        errors = []
        for language in sorted(dict(settings.LANGUAGES).keys() - {FALLBACK_LANGUAGE}):
            po_path = Path(settings.LOCALE_PATHS[0], language, "LC_MESSAGES", "django.po")
            if not options["check"]:
                update_catalog(po_path, language, template)
            for error in check_catalog(po_path, language, template):
                errors.append(f"{po_path.relative_to(settings.BASE_DIR)}: {error}")
        if errors:
            advice = "Run `npm run translate:server`, edit the .po files, and run it again."
            raise CommandError("\n".join([advice, *errors]))
