from datetime import timedelta
from io import BytesIO
from pathlib import PurePosixPath

from django.utils import timezone

from dev.demo.drawings import draw_pdf, draw_scene
from dev.demo.organisations import DemoOrganisation
from foyer.files.models import FileItem, Folder
from foyer.files.services import guess_mime_type
from foyer.storage.services import save_file
from foyer.tenants.encryption import get_tenant_cipher

# By path: the paragraphs of a PDF, the lines of a text file, or the scene of a JPEG.
# A folder that is named after a group is limited to that group.
FILES: dict[str, dict[str, tuple[str, ...]]] = {
    "club": {
        "Safety plan {year}.pdf": (
            "Every outing is signed out and signed back in.",
            "Coxes and launch drivers wear a life jacket at all times.",
            "Report every capsize or collision to the safety adviser within a day.",
        ),
        "Club colours.jpg": ("oars",),
        "Training times.csv": ("Squad,Day,Time", "Novices,Saturday,09:00", "Masters,Sunday,08:00"),
        "Club documents/Constitution.pdf": (
            "The club exists to make rowing open to everyone in the town.",
            "The committee is elected each year at the general meeting.",
        ),
        "Club documents/Code of conduct.pdf": ("Treat people and boats with care.",),
        "Racing/Trailer loading plan.pdf": ("Eights go on the top rack, bows forward.",),
        "Racing/Spring regatta/Notice of racing.pdf": ("Racing is side by side over 850 metres.",),
        "Racing/Spring regatta/Poster.jpg": ("bunting",),
        "Committee/Budget {year}.csv": ("Item,Amount", "Boat repairs,4200", "Insurance,3100"),
        "Coaches/Session plans.pdf": ("Week one: balance and posture.", "Week two: the catch."),
    },
    "choir": {
        "Concert poster.jpg": ("bunting",),
        "Rehearsal notes/Warm-ups.pdf": ("Hum a five-note scale, rising by semitones.",),
        "Tenors/Breath marks.pdf": ("Stagger your breathing from bar 32 to the end.",),
    },
}


def get_or_create_folder(organisation: DemoOrganisation, path: PurePosixPath) -> Folder | None:
    folder = None
    for name in path.parts:
        group = organisation.groups.get(name)
        folder, _ = Folder.objects.get_or_create(
            parent=folder, name=name, defaults={"audience_group_ids": [group.id] if group else []}
        )
    return folder


def build_content(
    organisation: DemoOrganisation, path: PurePosixPath, source: tuple[str, ...]
) -> bytes:
    tenant = organisation.tenant
    if path.suffix == ".pdf":
        return draw_pdf(tenant.name, path.stem, tenant.primary_color, source)
    if path.suffix == ".jpg":
        return draw_scene(source[0], tenant.primary_color)
    return "\n".join(source).encode()


def seed_files(organisation: DemoOrganisation) -> None:
    now = timezone.now()
    file_items = []
    for index, (path_template, source) in enumerate(FILES[organisation.key].items()):
        path = PurePosixPath(path_template.format(year=now.year))
        content = build_content(organisation, path, source)
        file_items.append(
            FileItem(
                folder=get_or_create_folder(organisation, path.parent),
                name=path.name,
                mime_type=guess_mime_type(path.name),
                size_bytes=len(content),
                storage_key=save_file(get_tenant_cipher(), BytesIO(content)),
                updated_at=now - timedelta(days=2 + 5 * index),
            )
        )
    FileItem.objects.bulk_create(file_items)
