{% extends "privacy/deletion_page.html" %}
{% load i18n %}

{% block content %}
  <section class="card lead">
    <div>
      <p class="eyebrow">{% translate "Delete your data" %}</p>
      <h1>{% translate "Nothing to delete" %}</h1>
    </div>
    <p>{% blocktranslate %}{{ email }} has no {{ app_name }} account.{% endblocktranslate %}</p>
    <a class="button" href="{% url 'delete_data' %}">{% translate "Try another address" %}</a>
  </section>
{% endblock %}
