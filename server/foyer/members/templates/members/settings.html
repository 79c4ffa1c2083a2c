{% extends "admin/change_form.html" %}

{# The settings have no list to go back to. #}
{% block header %}{% include "unfold/helpers/header.html" with original=None %}{% endblock %}
