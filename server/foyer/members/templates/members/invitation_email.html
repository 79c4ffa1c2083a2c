{% extends "members/branded_page.html" %}
{% load i18n %}

{% block introduction %}
  {% if name %}
    {% blocktranslate %}Hello {{ name }}, you’re invited to the members’ app.{% endblocktranslate %}
  {% else %}
    {% translate "Hello, you’re invited to the members’ app." %}
  {% endif %}
  {% translate "Open this e-mail on your phone to join." %}
{% endblock %}

{% block button_url %}{{ invite_url }}{% endblock %}

{% block footer %}
  <p>
    {% blocktranslate count days=lifetime_days %}The code works for {{ days }} day.{% plural %}The code works for {{ days }} days.{% endblocktranslate %}
    {% blocktranslate %}You can always sign in with {{ email }} instead.{% endblocktranslate %}
  </p>
  {% if is_administrator %}
    <p>{% blocktranslate %}You are an administrator. Invite members and publish at <a href="{{ console_url }}">{{ console_url }}</a>{% endblocktranslate %}</p>
  {% endif %}
{% endblock %}
