from uuid import UUID

from django.db.models import Q, QuerySet, Subquery
from django.db.models.expressions import RawSQL
from django.http import Http404

from foyer.files.models import FileItem, Folder
from foyer.tenants.models import Membership, build_audience_filter

FILE_FIELDS = ("folder", "name", "mime_type", "size_bytes", "version", "updated_at")

# The ORM has no recursive queries. UNION drops repeated rows, so both end even on a cycle.
SUBTREE_FOLDER_IDS_TEMPLATE = """(
    WITH RECURSIVE subtree (id) AS (
        %(subquery)s
        UNION
        SELECT child.id FROM files_folder child JOIN subtree ON child.parent_id = subtree.id
    )
    SELECT id FROM subtree
)"""
PATH_FOLDER_IDS_SQL = """
    WITH RECURSIVE path AS (
        SELECT id, parent_id FROM files_folder WHERE id = %s
        UNION
        SELECT parent.id, parent.parent_id
        FROM files_folder parent JOIN path ON parent.id = path.parent_id
    )
    SELECT id FROM path
"""


class SubtreeFolderIds(Subquery):
    """The folder ids that a queryset selects, and those of all their descendants."""

    template = SUBTREE_FOLDER_IDS_TEMPLATE


def build_hidden_folder_ids(membership: Membership) -> Subquery:
    """Select the folders whose own audience, or an ancestor's, excludes `membership`."""
    return SubtreeFolderIds(Folder.objects.exclude(build_audience_filter(membership)).values("id"))


def build_path_folder_ids(folder_id: UUID) -> RawSQL:
    """Select `folder_id` and its ancestors."""
    return RawSQL(PATH_FOLDER_IDS_SQL, [folder_id])


def list_visible_files(membership: Membership) -> QuerySet[FileItem]:
    is_in_hidden_folder = Q(folder_id__in=build_hidden_folder_ids(membership))
    return FileItem.objects.filter(build_audience_filter(membership), ~is_in_hidden_folder)


def list_file_summaries(membership: Membership) -> QuerySet[FileItem]:
    return list_visible_files(membership).only(*FILE_FIELDS)


def list_folder_files(membership: Membership, folder_id: UUID | None) -> QuerySet[FileItem]:
    """Return the visible files in `folder_id` (None: the top level)."""
    return list_file_summaries(membership).filter(folder=folder_id)


def list_visible_folders(membership: Membership) -> QuerySet[Folder]:
    hidden_ids = build_hidden_folder_ids(membership)
    return Folder.objects.exclude(id__in=hidden_ids).only("name", "parent").order_by("name", "id")


def trace_folder_path(folders_by_id: dict[UUID, Folder], folder_id: UUID | None) -> list[Folder]:
    """Return the folders from the top level down to `folder_id`."""
    path: list[Folder] = []
    while folder_id is not None:
        path.insert(0, folders_by_id[folder_id])
        folder_id = path[0].parent_id
    return path


def list_folder_paths() -> list[tuple[UUID, str]]:
    """Return the id and the path, as "Racing / Regatta", of every folder in path order."""
    folders_by_id = Folder.objects.only("name", "parent").in_bulk()
    paths = [
        (id, " / ".join(folder.name for folder in trace_folder_path(folders_by_id, id)))
        for id in folders_by_id
    ]
    return sorted(paths, key=lambda entry: entry[1].casefold())


def get_folder_context(
    membership: Membership, folder_id: UUID | None
) -> tuple[list[Folder], list[Folder]]:
    """Return the path to `folder_id` (None: the top level) and its visible subfolders."""
    is_related = Q(parent_id=folder_id)
    if folder_id is not None:
        is_related |= Q(id__in=build_path_folder_ids(folder_id))
    folders = list(list_visible_folders(membership).filter(is_related))
    folders_by_id = {folder.id: folder for folder in folders}
    if folder_id is not None and folder_id not in folders_by_id:
        raise Http404
    subfolders = [folder for folder in folders if folder.parent_id == folder_id]
    return trace_folder_path(folders_by_id, folder_id), subfolders
