from uuid import UUID

from foyer.core.responses import ApiStruct
from foyer.storage.signed_images import build_signed_image_url


class CoverImageResponse(ApiStruct):
    """`url` expires; `id` identifies the image in a cache."""

    id: UUID
    url: str


def build_cover_response(image_id: UUID | None) -> CoverImageResponse | None:
    return CoverImageResponse(image_id, build_signed_image_url(image_id)) if image_id else None
