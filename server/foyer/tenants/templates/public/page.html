<!doctype html>
{% load i18n static %}{% get_current_language as language %}
{# The layout of every page that needs no sign-in. Render it with `render_public_page`. #}
<html lang="{{ language }}" style="--brand: {{ tenant.primary_color }}; --on-brand: {{ button_text_color }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    {% block robots %}<meta name="robots" content="noindex">{% endblock %}
    <title>{% block title %}{% endblock %} · {{ app_name }}</title>
    <link rel="icon" href="{% static 'public/mark.svg' %}">
    <link rel="stylesheet" href="{% static 'public/palette.css' %}">
    <link rel="stylesheet" href="{% static 'public/page.css' %}">
    {% block scripts %}{% endblock %}
  </head>
  <body>
    <header>
      {% if tenant.logo_url %}
        <img class="logo" src="{{ tenant.logo_url }}" alt="">
      {% elif tenant.name == app_name %}
        <img class="logo" src="{% static 'public/mark.svg' %}" alt="">
      {% else %}
        <span class="logo initial" aria-hidden="true">{{ tenant.name|first|upper }}</span>
      {% endif %}
      {{ tenant.name }}
    </header>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      <a href="{% url 'privacy' %}">{% translate "Privacy policy" %}</a>
      <a href="{% url 'delete_data' %}">{% translate "Delete your data" %}</a>
    </footer>
  </body>
</html>
