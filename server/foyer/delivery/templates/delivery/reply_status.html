{% load i18n %}
{% if rsvp.status == "going" %}
  <p class="note success" role="status">
    {% if is_own %}{% translate "You’re going." %}{% else %}{% blocktranslate %}{{ name }} is going.{% endblocktranslate %}{% endif %}
  </p>
{% elif rsvp.status == "waitlisted" %}
  <p class="note warning" role="status">
    {% if is_own %}
      {% blocktranslate with position=rsvp.waitlist_position %}You’re number {{ position }} on the waitlist.{% endblocktranslate %}
    {% else %}
      {% blocktranslate with position=rsvp.waitlist_position %}{{ name }} is number {{ position }} on the waitlist.{% endblocktranslate %}
    {% endif %}
  </p>
{% elif rsvp.status %}
  <p class="note muted" role="status">
    {% if is_own %}{% translate "You’re not going." %}{% else %}{% blocktranslate %}{{ name }} isn’t going.{% endblocktranslate %}{% endif %}
  </p>
{% elif not is_own %}
  <h2>{% blocktranslate %}Is {{ name }} coming?{% endblocktranslate %}</h2>
{% elif name %}
  <h2>{% blocktranslate %}Are you coming, {{ name }}?{% endblocktranslate %}</h2>
{% else %}
  <h2>{% translate "Are you coming?" %}</h2>
{% endif %}
