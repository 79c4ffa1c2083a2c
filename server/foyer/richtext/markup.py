"""The HTML of posts and articles. Stored HTML refers to an image as `src="image:<id>"`."""

import re
from html.parser import HTMLParser
from uuid import UUID

import nh3

from foyer.storage.signed_images import build_signed_image_url, decode_image_token

HEADING_TAGS = {"h1", "h2", "h3", "h4", "h5", "h6"}
LIST_TAGS = {"ol", "ul", "li", "dl", "dt", "dd"}
TABLE_TAGS = {"table", "caption", "thead", "tbody", "tfoot", "tr", "th", "td"}
PARAGRAPH_TAGS = {"p", "div", "br", "hr", "blockquote", "pre", "figure", "figcaption"}
BLOCK_TAGS = HEADING_TAGS | LIST_TAGS | TABLE_TAGS | PARAGRAPH_TAGS
INLINE_TAGS = {"a", "b", "code", "del", "em", "i", "img", "s", "strong", "sub", "sup", "u"}
LINK_SCHEMES = {"http", "https", "mailto", "tel"}
EMAIL_STYLES = {
    **dict.fromkeys(HEADING_TAGS, "font-size: 18px"),
    **dict.fromkeys(["th", "td"], "padding: 4px 16px 4px 0; text-align: left; vertical-align: top"),
    "table": "overflow-wrap: normal",
}
BARE_EMAIL_PATTERN = re.compile(r"[\w.+'-]+@[\w.-]+")
BARE_URL_PATTERN = re.compile(r"[\w-]+(\.[\w-]+)+([/?#]\S*)?")

IMAGE_REFERENCE_PATTERN = re.compile(r"image:([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})")
IMAGE_SOURCE_PATTERN = re.compile(f'src="{IMAGE_REFERENCE_PATTERN.pattern}"')


def resolve_image_reference(source: str) -> str | None:
    """Return `image:<id>` for a reference or one of our signed URLs, and None for any other."""
    if IMAGE_REFERENCE_PATTERN.fullmatch(source):
        return source
    claims = decode_image_token(source.rpartition("/")[2])
    return f"image:{claims.image_id}" if claims else None


def resolve_link_target(href: str) -> str | None:
    """Return `href` with one of LINK_SCHEMES, which is added to a bare address, or None."""
    if href.partition(":")[0].lower() in LINK_SCHEMES:
        return href
    if BARE_EMAIL_PATTERN.fullmatch(href):
        return f"mailto:{href}"
    if BARE_URL_PATTERN.fullmatch(href):
        return f"https://{href}"
    return None


def filter_attribute(tag: str, attribute: str, value: str) -> str | None:
    if attribute == "src":
        return resolve_image_reference(value)
    if attribute == "href":
        return resolve_link_target(value.strip())
    return value


CLEANER = nh3.Cleaner(
    tags=BLOCK_TAGS | INLINE_TAGS,
    attributes={
        "*": {"dir", "lang"},
        "a": {"href", "title"},
        "img": {"src", "alt", "width", "height"},
        "ol": {"start", "type"},
        "td": {"colspan", "rowspan"},
        "th": {"colspan", "rowspan"},
    },
    attribute_filter=filter_attribute,
    url_schemes={*LINK_SCHEMES, "image"},
)


class ContentParser(HTMLParser):
    """Collects the text, with a line break around each block, and the image sources of `html`."""

    def __init__(self, html: str) -> None:
        super().__init__()
        self.text_parts: list[str] = []
        self.image_sources: list[str | None] = []
        self.feed(html)
        self.close()

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        if tag == "img":
            self.image_sources.append(dict(attrs).get("src"))
        if tag in BLOCK_TAGS:
            self.text_parts.append("\n")

    def handle_endtag(self, tag: str) -> None:
        if tag in BLOCK_TAGS:
            self.text_parts.append("\n")

    def handle_data(self, data: str) -> None:
        self.text_parts.append(data.replace("\n", " "))


def sanitize_html(html: str) -> str:
    """Remove everything that could run code or load from a third party."""
    return CLEANER.clean(html)


def extract_text(sanitized_html: str) -> str:
    """Return a line of text for each block element that has any."""
    lines = "".join(ContentParser(sanitized_html).text_parts).split("\n")
    return "\n".join(" ".join(line.split()) for line in lines if line.strip())


def list_image_sources(sanitized_html: str) -> list[str | None]:
    """Return one entry per image; None is an image whose source `sanitize_html` removed."""
    return ContentParser(sanitized_html).image_sources


def list_image_ids(sanitized_html: str) -> list[UUID]:
    return [UUID(image_id) for image_id in IMAGE_SOURCE_PATTERN.findall(sanitized_html)]


def sign_image_sources(sanitized_html: str) -> str:
    return IMAGE_SOURCE_PATTERN.sub(
        lambda match: f'src="{build_signed_image_url(UUID(match[1]))}"', sanitized_html
    )


def convert_to_email_html(sanitized_html: str) -> str:
    """Remove the images, whose URLs expire, and add inline styles."""
    return nh3.clean(
        sanitized_html,
        tags=(BLOCK_TAGS | INLINE_TAGS) - {"img"},
        set_tag_attribute_values={tag: {"style": style} for tag, style in EMAIL_STYLES.items()},
    )
