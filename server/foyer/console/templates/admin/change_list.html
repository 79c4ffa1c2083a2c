{% extends "admin/change_list.html" %}

{% block result_list %}
  {% include "console/form_version.html" %}
  {{ block.super }}
{% endblock %}
