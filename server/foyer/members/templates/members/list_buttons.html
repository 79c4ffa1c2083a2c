{% extends "console/export_buttons.html" %}
{% load unfold %}

{% block leading_buttons %}
  {% url "admin:member_import" as upload_url %}
  {% component "unfold/components/button.html" with href=upload_url %}
    <span class="material-symbols-outlined" aria-hidden="true">upload</span> Import members
  {% endcomponent %}
{% endblock %}
