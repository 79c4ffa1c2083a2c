{% extends "admin/base_site.html" %}
{% load static %}

{% block extrastyle %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'visits/on_site.css' %}">
{% endblock %}

{% block content %}
  <div class="console-page on-site">
    <header>
      <h2 class="console-title">{{ visits|length|default:"No" }} visitor{{ visits|pluralize }} on site</h2>
      <p>As of {% now "H:i" %} · <a class="console-link" href="{{ request.path }}">Refresh</a></p>
    </header>
    {% if visits %}
      <ul>
        {% for visit in visits %}
          <li>
            <div>
              <strong>{{ visit.visitor_name }}</strong>
              {% if visit.company %}<span>{{ visit.company }}</span>{% endif %}
              <p>With {{ visit.host }} since {{ visit.arrived_at|time:"H:i" }}</p>
            </div>
            <form method="post" action="{% url 'admin:visit_sign_out' visit.id %}">
              {% csrf_token %}
              <button class="console-link" aria-label="Sign out {{ visit.visitor_name }}">Sign out</button>
            </form>
          </li>
        {% endfor %}
      </ul>
    {% else %}
      <p>Visitors are listed here from when they check in until they leave.</p>
    {% endif %}
  </div>
{% endblock %}
