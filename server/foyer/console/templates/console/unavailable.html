{% extends "admin/base_site.html" %}
{% load console %}

{% block content %}
  <div class="console-page">
    <section class="console-empty">
      <span class="console-disc soft">{% render_icon "link_off" %}</span>
      {% if reason %}
        <p>{{ reason }}</p>
      {% elif request.console_access.is_leader %}
        <p>This page isn’t available. It may have been deleted, or concern more than the groups that you lead.</p>
      {% else %}
        <p>This page isn’t available. It may have been deleted, or belong to a module that is switched off.</p>
      {% endif %}
      <a class="console-button primary" href="{% url 'admin:index' %}">Go to Today</a>
    </section>
    {% if typed_text %}{% include "console/typed_text.html" %}{% endif %}
  </div>
{% endblock %}
