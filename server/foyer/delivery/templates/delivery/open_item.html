{% extends "public/page.html" %}
{% load i18n %}

{% block title %}{% translate "Continue in the app" %}{% endblock %}

{% block content %}
  <section class="card lead">
    <h1>{% translate "Continue in the app" %}</h1>
    <p>{% blocktranslate %}The details are in the {{ app_name }} app. Open this page on your phone to go straight to them.{% endblocktranslate %}</p>
    <a class="button primary" href="{{ app_url }}">{% blocktranslate %}Open the {{ app_name }} app{% endblocktranslate %}</a>
  </section>
  {% include "public/store_links.html" %}
{% endblock %}
