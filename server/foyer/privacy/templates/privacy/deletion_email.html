{% extends "privacy/deletion_page.html" %}
{% load i18n %}

{% block content %}
  <form class="card lead" method="post">
    <div>
      <p class="eyebrow">{% translate "Privacy" %}</p>
      <h1>{% translate "Delete your data" %}</h1>
    </div>
    <p>{% blocktranslate %}Delete your {{ app_name }} account, or your data in one organisation. We’ll e-mail you a code to check that it’s you.{% endblocktranslate %}</p>
    {% if has_expired %}<p class="note warning" role="alert">{% translate "That page had expired, so nothing was changed. Ask for a new code." %}</p>{% endif %}
    {% include "public/form_fields.html" %}
    <button class="button primary">{% translate "Send code" %}</button>
  </form>
  <dl class="card rows">
    <div>
      <dt>{% translate "What goes" %}</dt>
      <dd class="caption">{% translate "Your membership, replies, bookings, tasks, form answers, files, guests, feedback and health data. Items and action points that were assigned to you stay, without your name." %}</dd>
    </div>
    <div>
      <dt>{% translate "When" %}</dt>
      <dd class="caption">{% translate "After seven days. Until then you can cancel, here or in the app." %}</dd>
    </div>
  </dl>
{% endblock %}
