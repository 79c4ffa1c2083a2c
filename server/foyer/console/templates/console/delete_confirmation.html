{% extends "console/confirmation.html" %}
{% load console %}

{% block question %}
  <input type="hidden" name="post" value="yes">
  {% if protected %}
    <section class="console-card">
      <h2 class="console-title">This can’t be deleted yet</h2>
      <p>It is still used by: {{ protected|join:", " }}. Change or delete those first.</p>
    </section>
  {% else %}
    <section class="console-card">
      {% for model_name, count in model_count %}
        <h2 class="console-title">Delete {% if count == 1 %}this{% else %}{{ count|floatformat:"g" }}{% endif %} {{ model_name }}?</h2>
      {% endfor %}
      <ul class="console-row-title">
        {# The single and the bulk view pass the names under different keys. #}
        {{ deleted_objects|unordered_list }}{{ deletable_objects.0|unordered_list }}
      </ul>
    </section>
    {% get_model_admin opts as model_admin %}
    {% describe_deletion model_admin object queryset as effect_lines %}
    {% include "console/effects.html" with message=model_admin.deletion_warning %}
  {% endif %}
{% endblock %}
