{% extends "admin/base_site.html" %}

{% block content %}
  <div class="console-page">
    {% if reason %}
      <p>{{ reason }}</p>
    {% elif request.console_access.is_leader %}
      <p>This page isn’t available. It may have been deleted, or concern more than the groups that you lead.</p>
    {% else %}
      <p>This page isn’t available. It may have been deleted, or belong to a module that is switched off.</p>
    {% endif %}
    {% if typed_text %}{% include "console/typed_text.html" %}{% endif %}
    <p><a class="console-button primary" href="{% url 'admin:index' %}">Go to Today</a></p>
  </div>
{% endblock %}
