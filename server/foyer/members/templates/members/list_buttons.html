{% extends "console/export_buttons.html" %}
{% load unfold %}

{% block leading_buttons %}
  {% url "admin:member_import" as upload_url %}
  {% component "unfold/components/button.html" with href=upload_url %}
    <span class="material-symbols-outlined" aria-hidden="true">upload</span> Import members
  {% endcomponent %}
  {% url "admin:tenants_membership_add" as add_url %}
  {% component "unfold/components/button.html" with href=add_url variant="default" %}
    <span class="material-symbols-outlined" aria-hidden="true">person_add</span> Add member
  {% endcomponent %}
{% endblock %}
