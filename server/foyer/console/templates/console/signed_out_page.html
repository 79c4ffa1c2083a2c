{% extends "unfold/layouts/unauthenticated.html" %}
{% load static %}

{% block base %}
  <main class="console-column console-signed-out">
    <header class="console-bar">
      <img src="{% static 'public/mark.svg' %}" alt="" width="44" height="44">
      <span class="console-row-title">{{ site_title }}</span>
    </header>
    <div class="console-card">{% block content %}{% endblock %}</div>
  </main>
{% endblock %}
