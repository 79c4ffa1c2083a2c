{% extends "public/page.html" %}
{% load i18n %}

{% block title %}{% translate "Replies have closed" %}{% endblock %}

{% block content %}
  <section class="card lead">
    <h1>{% translate "Replies have closed" %}</h1>
    <p>{% translate "This link worked until the event started." %}</p>
  </section>
  {% include "public/store_links.html" %}
{% endblock %}
