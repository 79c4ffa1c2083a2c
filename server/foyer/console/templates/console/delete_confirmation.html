{% extends "admin/base_site.html" %}
{% load admin_urls unfold %}

{% block content %}
  <form method="post" class="console-page">
    {% csrf_token %}
    {# Repeats a bulk action's selection, which stays small when it is "all matching rows". #}
    {% for name, values in request.POST.lists %}
      {% if name == "action" or name == "select_across" or name == "_selected_action" %}
        {% for value in values %}<input type="hidden" name="{{ name }}" value="{{ value }}">{% endfor %}
      {% endif %}
    {% endfor %}
    <input type="hidden" name="post" value="yes">
    {% if protected %}
      <h2 class="console-title">This can’t be deleted yet</h2>
      <p>It is still used by: {{ protected|join:", " }}. Change or delete those first.</p>
    {% else %}
      {% for model_name, count in model_count %}
        <h2 class="console-title">Delete {{ count|floatformat:"g" }} {{ model_name }}?</h2>
      {% endfor %}
      <ul class="console-card">
        {# The single and the bulk view pass the names under different keys. #}
        {{ deleted_objects|unordered_list }}{{ deletable_objects.0|slice:":100"|unordered_list }}
      </ul>
      <p>{{ request.resolver_match.func.model_admin.deletion_notice }}</p>
    {% endif %}
    <div class="console-buttons">
      {% if not protected %}
        {% component "unfold/components/button.html" with submit=1 variant="danger" %}Yes, delete{% endcomponent %}
      {% endif %}
      {% url opts|admin_urlname:"changelist" as list_url %}
      {% component "unfold/components/button.html" with href=list_url variant="default" %}Cancel{% endcomponent %}
    </div>
  </form>
{% endblock %}
