from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView


class PublicView(APIView):
    authentication_classes = ()
    permission_classes = ()


class HealthView(PublicView):
    @extend_schema(operation_id="getHealth", responses={204: None})
    def get(self, request: Request) -> Response:
        """Answer 204 while the process serves requests. The app probes reachability here."""
        return Response(status=204)
