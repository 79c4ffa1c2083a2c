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
    <p>{{ model_admin.deletion_warning }}</p>
  {% endif %}
{% endblock %}
