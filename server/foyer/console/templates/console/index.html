{% extends "admin/index.html" %}

{% block content %}
  {% include "unfold/helpers/app_list_default.html" %}
{% endblock %}
