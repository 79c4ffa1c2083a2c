from io import BytesIO

from PIL import Image

from foyer.tenants.services import set_tenant_logo
from tests.clients import ApiClient


def test_logo_is_served_as_resized_png_without_token(tenant):
    source = BytesIO()
    Image.new("RGB", (1024, 512)).save(source, "JPEG")
    set_tenant_logo(tenant, source)

    response = ApiClient().get(tenant.logo_url, HTTP_ACCEPT="image/*")

    logo = Image.open(BytesIO(response.getvalue()))
    assert (logo.format, logo.size) == ("PNG", (256, 128))
