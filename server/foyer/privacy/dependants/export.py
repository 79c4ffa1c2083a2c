from dataclasses import replace

from django.db.models import Q
from zipstream import ZipStream  # type: ignore[import-untyped]

from foyer.privacy.export import add_data_file, export_profile, export_uploads
from foyer.privacy.export_sections import EXPORT_SECTIONS, ExportSection
from foyer.tenants.models import Membership
from foyer.uploads.models import Upload

# A guardian sees neither the other guardians' details, nor a dependant's tasks or health data.
PRIVATE_SECTION_NAMES = {"guardians", "tasks", "challenges", "challenge_entries"}


def build_sections(guardian: Membership) -> dict[str, ExportSection]:
    """Return the sections that `guardian` may read, with only the answers that they sent."""
    conditions = {
        "form_submissions": Q(guardian=guardian),
        "earlier_form_submissions": Q(submission__guardian=guardian),
    }
    return {
        name: replace(section, condition=conditions.get(name, section.condition))
        for name, section in EXPORT_SECTIONS.items()
        if name not in PRIVATE_SECTION_NAMES
    }


def build_dependant_archive(guardian: Membership, dependant: Membership) -> ZipStream:
    archive = ZipStream()
    uploads = Upload.objects.filter(
        membership=guardian, parent_id__in=dependant.submissions.values("id")
    )
    data = {
        **export_profile(dependant),
        **{
            name: section.list_rows(dependant) for name, section in build_sections(guardian).items()
        },
        "uploads": export_uploads(archive, uploads),
    }
    add_data_file(archive, data)
    return archive
