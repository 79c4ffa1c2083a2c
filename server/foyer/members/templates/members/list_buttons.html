{% extends "console/export_buttons.html" %}
{% load unfold %}

{% block leading_buttons %}
  {% with deferred_count=cl.model_admin.count_deferred_invitations %}
    {% if deferred_count %}
      <form method="post" action="{% url 'admin:member_invite' %}" class="console-buttons">
        {% csrf_token %}
        {% component "unfold/components/button.html" with submit=1 %}
          <span class="material-symbols-outlined" aria-hidden="true">send</span> Send {{ deferred_count|floatformat:"g" }} waiting invitation{{ deferred_count|pluralize }}
        {% endcomponent %}
      </form>
    {% endif %}
  {% endwith %}
  {% url "admin:member_import" as upload_url %}
  {% component "unfold/components/button.html" with href=upload_url %}
    <span class="material-symbols-outlined" aria-hidden="true">upload</span> Import members
  {% endcomponent %}
  {% url "admin:tenants_membership_add" as add_url %}
  {% component "unfold/components/button.html" with href=add_url variant="default" %}
    <span class="material-symbols-outlined" aria-hidden="true">person_add</span> Add member
  {% endcomponent %}
{% endblock %}
