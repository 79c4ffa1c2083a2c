{% extends "console/confirmation.html" %}
{% load console %}

{% block question %}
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
      {{ deleted_objects|unordered_list }}{{ deletable_objects.0|unordered_list }}
    </ul>
    {% get_model_admin opts as model_admin %}
    {% describe_deletion model_admin object queryset as effect_lines %}
    {% if effect_lines %}<ul class="console-list">{{ effect_lines|unordered_list }}</ul>{% endif %}
    <p>{{ model_admin.deletion_warning }}</p>
  {% endif %}
{% endblock %}
