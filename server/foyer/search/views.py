from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foyer.core.validation import validate_query
from foyer.search.queries import search_content
from foyer.search.responses import SearchResponse
from foyer.search.serializers import SearchQuerySerializer
from foyer.tenants.views import TenantView


class SearchView(TenantView):
    module = None

    @extend_schema(
        operation_id="search", parameters=[SearchQuerySerializer], responses=SearchResponse
    )
    def get(self, request: Request) -> Response:
        """Find visible content, grouped by type.

        Word beginnings come first, then other forms of the words in the organisation's language,
        then near matches in titles.
        """
        parameters = validate_query(request, SearchQuerySerializer)
        return Response(search_content(self.membership, timezone.now(), **parameters))
