from dataclasses import dataclass
from datetime import timedelta

from django.utils import timezone

from dev.demo.drawings import store_scene
from dev.demo.organisations import DemoOrganisation
from foyer.news.models import Post, PostRead


@dataclass(frozen=True)
class DemoPost:
    title: str
    age_days: int
    body_html: str
    cover_scene: str | None = None
    is_read: bool = True
    group_name: str | None = None


POSTS = {
    "club": [
        DemoPost(
            "River closed above the weir",
            0,
            """<p>Strong stream after the weekend’s rain. No outings upstream until the boards
            change.</p>
            <h2>Safety notice from the captain</h2>
            <p>The reach below the bridge stays open to experienced crews. Before you boat:</p>
            <ul><li>Check the board by the boathouse door.</li>
            <li>Sign out, and give a time for your return.</li>
            <li>Stay within sight of a launch.</li></ul>
            <table><tr><th>Board</th><th>Who may row</th></tr>
            <tr><td>Green</td><td>Everyone</td></tr>
            <tr><td>Amber</td><td>Experienced crews with a launch</td></tr>
            <tr><td>Red</td><td>Nobody</td></tr></table>
            <p>Not sure? <a href="mailto:captain@example.org">Write to the captain</a> or
            <a href="tel:+441184960123">call the boathouse</a>.</p>""",
            "river",
            is_read=False,
        ),
        DemoPost(
            "Spring regatta entries are open",
            1,
            """<p>We’re taking crews in every category this year, from novices to masters.</p>
            <p>Tell your coach by the end of the month. The
            <a href="https://example.org/regatta">notice of racing</a> has the course and fees.</p>
            """,
            "bunting",
            is_read=False,
        ),
        DemoPost(
            "New blades have arrived",
            3,
            """<p>Two sets of sculls and a set of sweep oars are on the rack, painted in club
            colours.</p><p>Please carry them <strong>spoon first</strong> and rinse them after
            every outing.</p>""",
            "oars",
            is_read=False,
        ),
        DemoPost(
            "Launch rota for the month",
            5,
            "<p>Two launches are out on Saturdays. Swap between yourselves if you need to.</p>",
            group_name="Coaches",
        ),
        DemoPost(
            "Thank you, work party",
            8,
            """<p>Twenty-two of you scrubbed the pontoon and cleared the trailer park.</p>
            <blockquote>The boathouse hasn’t looked this good in years.</blockquote>""",
        ),
        DemoPost(
            "Meet our new safety adviser",
            16,
            "<p>Maeve Doyle takes over this season. Bring her any near miss, however small.</p>",
        ),
        DemoPost(
            "Holiday opening hours",
            24,
            "<p>On public holidays the gym opens from 08:00 to 13:00 and the bar stays shut.</p>",
        ),
    ],
    "workplace": [
        DemoPost(
            "The roof terrace is open again",
            0,
            "<p>New decking, more shade and power at every table. Take your lunch up.</p>",
            "skyline",
            is_read=False,
        ),
        DemoPost(
            "We won the library project",
            4,
            "<p>Eight weeks of pitching paid off. Work starts next month.</p>",
            "bunting",
        ),
        DemoPost("New door passes", 11, "<p>Collect yours from reception this week.</p>"),
    ],
    "choir": [
        DemoPost(
            "Our concert programme is set",
            1,
            "<p>Sea songs in the first half and a new commission in the second.</p>",
            "bunting",
            is_read=False,
        ),
        DemoPost(
            "Singing on the quay",
            9,
            "<p>Thank you to all who braved the wind. We raised £640 for the lifeboat.</p>",
            "river",
        ),
    ],
}


def build_post(organisation: DemoOrganisation, demo_post: DemoPost) -> Post:
    post = Post(
        title=demo_post.title,
        body_html=demo_post.body_html,
        published_at=timezone.now() - timedelta(days=demo_post.age_days, minutes=5),
    )
    if demo_post.cover_scene:
        post.cover_image = store_scene(demo_post.cover_scene, organisation.tenant.primary_color)
    if demo_post.group_name:
        post.audience_group_ids = [organisation.groups[demo_post.group_name].id]
    post.derive_columns()
    return post


def seed_news(organisation: DemoOrganisation) -> None:
    demo_posts = POSTS[organisation.key]
    posts = Post.objects.bulk_create(build_post(organisation, entry) for entry in demo_posts)
    PostRead.objects.bulk_create(
        PostRead(post=post, membership=membership)
        for post, demo_post in zip(posts, demo_posts, strict=True)
        if demo_post.is_read
        for membership in organisation.accounts.values()
    )
