{% extends "console/confirmation.html" %}

{% block question %}
  {{ block.super }}
  <div class="change-form">
    <div class="console-card">
      {% for field in form.visible_fields %}
        <div>{% include "unfold/helpers/field.html" %}</div>
      {% endfor %}
    </div>
  </div>
{% endblock %}
