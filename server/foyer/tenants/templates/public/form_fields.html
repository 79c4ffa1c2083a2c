{% csrf_token %}
{% for field in form.hidden_fields %}{{ field }}{% endfor %}
{% for field in form.visible_fields %}
  <div class="field">
    <label for="{{ field.id_for_label }}">{{ field.label }}</label>
    {{ field }}
    {% if field.errors %}<p class="field-error" id="{{ field.auto_id }}_error" role="alert">{{ field.errors.0 }}</p>{% endif %}
  </div>
{% endfor %}
