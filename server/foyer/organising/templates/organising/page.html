{% extends "admin/base_site.html" %}
{% load console static %}

{% block extrastyle %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'organising/pages.css' %}">
{% endblock %}

{% block header %}
  <div class="px-4">
    <header class="console-header console-column">
      {% block bar %}
        <div class="console-bar organising-actions">
          <a class="console-button round surface" href="{% if back_url %}{{ back_url }}{% else %}{% url 'admin:index' %}{% endif %}" aria-label="Back">{% render_icon "chevron_left" %}</a>
          {% block actions %}{% endblock %}
        </div>
      {% endblock %}
      <div class="console-bar">
        <div class="console-grow">
          <p class="console-eyebrow">{% block eyebrow %}{{ eyebrow }}{% endblock %}</p>
          <h1 class="console-headline">{{ title }}</h1>
        </div>
        {% block headline_action %}{% endblock %}
      </div>
    </header>
  </div>
{% endblock %}

{% block messages %}{% endblock %}

{% block content %}
  <main class="console-column">
    {% for message in messages %}
      <p class="console-message {{ message.level_tag }}" role="status">{{ message }}</p>
    {% endfor %}
    {% for error in form.non_field_errors %}
      <p class="console-message error" role="alert">{{ error }}</p>
    {% endfor %}
    {% block main %}{% endblock %}
  </main>
{% endblock %}
