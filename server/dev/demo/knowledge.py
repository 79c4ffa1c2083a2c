from datetime import timedelta

from django.utils import timezone

from dev.demo.drawings import store_scene
from dev.demo.organisations import DemoOrganisation
from foyer.knowledge.models import Article, Category

IMAGE_PLACEHOLDER = "{image}"

# Bodies by organisation, category and title.
ARTICLES = {
    "club": {
        "Getting started": {
            "Your first outing": """<p>Arrive twenty minutes early and find your coach by the
                boat racks.</p><h2>What to bring</h2><ul><li>Close-fitting layers</li>
                <li>A full change of clothes</li><li>A water bottle</li></ul>""",
            "Membership and fees": """<p>Fees are collected on the first of each month.</p>
                <table><tr><th>Membership</th><th>A month</th></tr>
                <tr><td>Adult</td><td>£38</td></tr><tr><td>Student</td><td>£22</td></tr>
                <tr><td>Cox or coach</td><td>Free</td></tr></table>""",
            "Getting into the boathouse": """<p>Your fob opens the side door from 05:30 to
                22:00. The last one out checks the bay doors.</p>""",
        },
        "On the water": {
            "Cold water safety": """<p>Below 15 °C, the first minute in the water matters
                most.</p><figure>{image}<figcaption>The river stays cold well into
                spring.</figcaption></figure><h2>If you capsize</h2>
                <ol><li><strong>Float first.</strong> Let your breathing settle.</li>
                <li><strong>Stay with the boat.</strong> It’s your life raft.</li>
                <li><strong>Get out of the water</strong> and onto the hull.</li></ol>
                <blockquote>Never row alone between November and April.</blockquote>""",
            "Navigation rules": """<p>Keep to the right-hand bank, and give way to crews coming
                downstream at the bridge.</p>""",
            "Rowing after dark": "<p>Show a steady white light at both bow and stern.</p>",
        },
        "Coaching": {
            "Launch safety kit": """<p>Check the bag before every outing.</p><ul>
                <li>Throw line</li><li>Foil blankets for a full crew</li><li>First aid kit</li>
                <li>Paddle and bailer</li></ul>""",
            "Planning a session": "<p>Choose one technical point, and tell the crew on land.</p>",
        },
        "Racing away": {
            "Travel policy": """<p>The club pays towards <em>every</em> away race. Share a car:
                it halves the CO<sub>2</sub>.</p><table><tr><th colspan="3"><p>What we
                repay</p></th></tr><tr><td rowspan="2"><p>By car</p></td><td><p>Towing</p></td>
                <td><p>45p a mile</p></td></tr><tr><td><p>With a crew</p></td><td><p>25p a
                mile</p></td></tr><tr><td><p>By train</p></td><td colspan="2"><p>Half of an
                off-peak fare</p></td></tr></table><h2>Before you tow</h2><ol><li><p>Check the
                trailer:</p><ol type="a"><li><p>lights and tyres</p></li><li><p>two straps a
                boat</p></li></ol></li><li><p>Quote policy <code>RRC-0142</code> if you break
                down.</p></li></ol><hr><blockquote><p>Never tow without a second
                person.</p></blockquote>""",
            "Claim expenses": """<p>Fill in the form within a month, with a photo of each
                receipt.</p>""",
            "Mitgliederversammlung in Bonn": """<p>Our twin club invites two of us to its
                general meeting every March.</p>""",
        },
        "Questions and answers": {
            "Can I bring a guest?": """<p>Yes, up to three times a year. Register them under
                Visitors so that we expect them.</p>""",
            "Where can I park?": "<p>Behind the clubhouse. Please keep the trailer bay clear.</p>",
        },
    },
    "workplace": {
        "Your first week": {
            "Setting up your laptop": """<p>Sign in with the details from your welcome letter,
                then turn on disk encryption.</p>""",
            "Finding your way around": "<p>Studios are on the first floor, quiet rooms above.</p>",
        },
        "Policies": {
            "IT policy": """<p>These rules keep our clients’ work safe, in the studio and at
                home.</p><h2>Your laptop</h2><p>Lock it when you step away, and install updates
                within a week.</p><h2>If you lose a device</h2><p>Tell the office straight away,
                at any hour.</p>""",
            "Time off": "<p>You have 28 days a year. Give two weeks’ notice where you can.</p>",
            "Expenses": "<p>Send receipts by the 20th to be repaid with that month’s salary.</p>",
            "Fire safety": "<p>Leave by the nearest stairs and meet across the square.</p>",
        },
    },
}
# The articles that must be confirmed, with the number of days until they are due.
CONFIRMATION_DAY_OFFSETS = {"IT policy": 1, "Navigation rules": 12}


def insert_image(organisation: DemoOrganisation, body_html: str) -> str:
    if IMAGE_PLACEHOLDER not in body_html:
        return body_html
    image = store_scene("river", organisation.tenant.primary_color)
    tag = f'<img src="image:{image.id}" alt="" width="{image.width}" height="{image.height}">'
    return body_html.replace(IMAGE_PLACEHOLDER, tag)


def seed_knowledge(organisation: DemoOrganisation) -> None:
    articles = []
    for order, (name, bodies_by_title) in enumerate(ARTICLES[organisation.key].items(), start=1):
        category = Category.objects.create(name=name, order=order)
        for title, body_html in bodies_by_title.items():
            article = Article(
                category=category,
                title=title,
                body_html=insert_image(organisation, body_html),
                updated_at=timezone.now() - timedelta(days=9 * order),
            )
            if day_offset := CONFIRMATION_DAY_OFFSETS.get(title):
                article.requires_confirmation = True
                article.due_on = organisation.get_local_time(day_offset, "12:00").date()
            article.derive_columns()
            articles.append(article)
    Article.objects.bulk_create(articles)
