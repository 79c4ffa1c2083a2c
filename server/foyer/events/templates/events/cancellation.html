{% extends "console/confirmation.html" %}

{% block question %}
  {{ block.super }}
  {% for field in form.visible_fields %}
    {% include "unfold/helpers/field.html" %}
  {% endfor %}
{% endblock %}
