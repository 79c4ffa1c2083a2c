{% extends "public/email.html" %}
{% load i18n %}

{% block heading %}{% blocktranslate with organisation=tenant.name %}Join {{ organisation }}{% endblocktranslate %}{% endblock %}

{% block content %}
  <p>
    {% if name %}
      {% blocktranslate %}Hello {{ name }}, you’re invited to the {{ app_name }} app for members.{% endblocktranslate %}
    {% else %}
      {% blocktranslate %}Hello, you’re invited to the {{ app_name }} app for members.{% endblocktranslate %}
    {% endif %}
    {% translate "Open this e-mail on your phone to join." %}
  </p>
  {% blocktranslate asvar label %}Open the {{ app_name }} app{% endblocktranslate %}
  {% include "public/email_button.html" with url=invite_url %}
  <p>
    {% translate "Or enter this invite code in the app:" %}<br>
    <strong style="font: 600 22px/2 ui-monospace, Menlo, Consolas, monospace;">{{ invite_code }}</strong>
  </p>
{% endblock %}

{% block footer %}
  <p>
    {% blocktranslate count days=lifetime_days %}The code works for {{ days }} day.{% plural %}The code works for {{ days }} days.{% endblocktranslate %}
    {% blocktranslate %}You can always sign in with {{ email }} instead.{% endblocktranslate %}
  </p>
  {% if is_administrator %}
    <p>{% blocktranslate %}You are an administrator. Invite members and publish at <a href="{{ console_url }}">{{ console_url }}</a>{% endblocktranslate %}</p>
  {% endif %}
{% endblock %}
