{% extends "admin/change_form.html" %}

{% block form_top %}{% include "console/form_version.html" %}{% endblock %}
