{% extends "privacy/deletion_page.html" %}
{% load i18n %}

{% block content %}
  <form class="card lead" method="post">
    <div>
      <p class="eyebrow">{% translate "Delete your data" %}</p>
      <h1>{% translate "Check your e-mail" %}</h1>
    </div>
    <p>{% blocktranslate with email=form.email.value %}Enter the code we sent to {{ email }}. It works for ten minutes.{% endblocktranslate %}</p>
    {% include "public/form_fields.html" %}
    <button class="button primary">{% translate "Continue" %}</button>
    <a class="button small" href="{% url 'delete_data' %}">{% translate "Get a new code" %}</a>
  </form>
{% endblock %}
