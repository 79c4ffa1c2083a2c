{% extends "public/email.html" %}
{% load i18n %}

{% block heading %}{{ message.title }}{% endblock %}

{% block content %}
  {% if post_html %}{{ post_html|safe }}{% else %}<p>{{ message.body }}</p>{% endif %}
  {% for label, url in buttons %}{% include "public/email_button.html" %}{% endfor %}
{% endblock %}

{% block footer %}
  {% if unsubscribe_url %}
    <p>
      {% blocktranslate with organisation=tenant.name %}{{ organisation }} sends this by e-mail when a notification can’t reach your phone.{% endblocktranslate %}
      <a href="{{ unsubscribe_url }}" style="color: inherit;">{% translate "Unsubscribe from e-mails like this one" %}</a>
    </p>
  {% endif %}
{% endblock %}
