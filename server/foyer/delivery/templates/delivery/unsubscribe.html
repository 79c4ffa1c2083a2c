{% extends "public/page.html" %}
{% load i18n %}

{% block title %}{% translate "Unsubscribe" %}{% endblock %}

{% block content %}
  <form method="post" class="card lead">
    {% if state == "unsubscribed" %}
      <h1>{% translate "You’re unsubscribed" %}</h1>
      <p>{% blocktranslate with organisation=tenant.name %}{{ organisation }} won’t send you this kind of update by e-mail any more. It still appears in the app.{% endblocktranslate %}</p>
      <button class="button" name="resubscribe">{% translate "Turn these e-mails back on" %}</button>
      <p class="caption">{% translate "You can also do that later in the app, under Profile, then Notifications." %}</p>
    {% elif state == "resubscribed" %}
      <h1>{% translate "These e-mails are back on" %}</h1>
      <p>{% translate "You’ll get them when a notification can’t reach your phone." %}</p>
    {% else %}
      <h1>{% translate "Stop e-mails like this one?" %}</h1>
      <p>{% blocktranslate with organisation=tenant.name %}Only this kind of update stops. Other e-mails from {{ organisation }} continue, and everything still appears in the app.{% endblocktranslate %}</p>
      <button class="button primary">{% translate "Unsubscribe" %}</button>
    {% endif %}
  </form>
{% endblock %}
