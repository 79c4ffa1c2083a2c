{% extends "public/page.html" %}
{% load i18n %}

{% block title %}{% translate "This link doesn’t work" %}{% endblock %}

{% block content %}
  <section class="card lead">
    <h1>{% translate "This link doesn’t work" %}</h1>
    <p>{% translate "What it led to may no longer be available. If you copied the link, check that you have all of it." %}</p>
  </section>
  {% include "public/store_links.html" %}
{% endblock %}
