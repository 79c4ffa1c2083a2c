{% extends "public/page.html" %}
{% load i18n static %}

{% block title %}{% translate "You’re invited" %}{% endblock %}

{% block scripts %}<script src="{% static 'members/invite.js' %}" defer></script>{% endblock %}

{% block content %}
  <section class="card lead">
    <div>
      <p class="eyebrow">{% translate "You’re invited" %}</p>
      <h1>{% blocktranslate with organisation=tenant.name %}Join {{ organisation }}{% endblocktranslate %}</h1>
    </div>
    <p>{% blocktranslate %}Accept your invitation in the {{ app_name }} app. If it isn’t on your phone yet, install it and come back to this page.{% endblocktranslate %}</p>
    <a id="open-app" class="button primary" href="{{ app_url }}">{% blocktranslate %}Open the {{ app_name }} app{% endblocktranslate %}</a>
    <div id="code-section" class="code-panel" hidden>
      <p>{% translate "Or enter this invite code in the app:" %}</p>
      <strong id="invite-code"></strong>
    </div>
    <p class="caption">{% translate "You can also sign in with the e-mail address that the invitation was sent to." %}</p>
  </section>
  {% include "public/store_links.html" %}
{% endblock %}
