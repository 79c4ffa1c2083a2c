"""Which admin pages a signed-in person may open."""

from enum import Enum, auto
from typing import Any

from django.http import HttpRequest

from foyer.console.access import get_access


class LeaderAccess(Enum):
    """What a leader may do with the rows that scope.py selects."""

    NONE = auto()
    READ = auto()
    WRITE = auto()


class AccessMixin:
    """Derives every admin permission from `is_accessible` and `is_writable`."""

    def is_accessible(self, request: HttpRequest) -> bool:
        return get_access(request).organiser is not None

    def is_writable(self, request: HttpRequest) -> bool:
        return self.is_accessible(request)

    def has_module_permission(self, request: HttpRequest) -> bool:
        return self.is_accessible(request)

    def has_view_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return self.is_accessible(request)

    def has_add_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return self.is_writable(request)

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return self.is_writable(request)

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return self.is_writable(request)


class ReadOnlyMixin:
    """Forbids adding, changing and deleting. List it before the admin or inline class."""

    def has_add_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False
