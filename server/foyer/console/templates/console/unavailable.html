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
    {% if typed_text %}
      <p>Nothing was saved. You can copy what you typed:</p>
      <section class="console-card">
        {% for label, text in typed_text.items %}
          <h3>{{ label|capfirst }}</h3>
          <p>{{ text|linebreaksbr }}</p>
        {% endfor %}
      </section>
    {% endif %}
    <p><a class="console-button primary" href="{% url 'admin:index' %}">Go to Today</a></p>
  </div>
{% endblock %}
