{% extends "console/confirmation.html" %}

{% block question %}
  {{ block.super }}
  {% for field in form %}
    {% include "unfold/helpers/field.html" %}
  {% endfor %}
{% endblock %}
