from django.http import Http404, StreamingHttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from foyer.core.views import PublicView
from foyer.storage.downloads import build_download_response
from foyer.storage.images import IMAGE_MIME_TYPE
from foyer.storage.models import StoredImage
from foyer.storage.signed_images import decode_image_token
from foyer.tenants.encryption import get_tenant_cipher
from foyer.tenants.scope import activate_tenant


class SignedImageView(PublicView):
    @extend_schema(operation_id="getImage", responses={(200, IMAGE_MIME_TYPE): OpenApiTypes.BINARY})
    def get(self, request: Request, token: str) -> StreamingHttpResponse:
        """Answer the image that a post or article links to. An expired token is a 404."""
        claims = decode_image_token(token)
        if claims is None or claims.remaining_seconds <= 0:
            raise Http404
        with activate_tenant(claims.tenant_id):
            image = get_object_or_404(StoredImage, id=claims.image_id)
            response = build_download_response(
                get_tenant_cipher(), image.storage_key, "image.jpg", IMAGE_MIME_TYPE
            )
        response["Cache-Control"] = f"private, max-age={claims.remaining_seconds}"
        return response
