{% extends "public/page.html" %}
{% load i18n static %}

{% block title %}{{ title }}{% endblock %}

{% block scripts %}<script src="{% static 'public/reload.js' %}" defer></script>{% endblock %}

{% block content %}
  <section class="card lead">
    <h1>{{ title }}</h1>
    <p>{{ advice }}</p>
    {% if request.method == "GET" %}
      <button class="button primary" id="reload-button">{% translate "Try again" %}</button>
    {% endif %}
    {% if is_console_page %}
      <a class="button" href="{% url 'admin:index' %}">Go to Today</a>
    {% endif %}
  </section>
{% endblock %}
