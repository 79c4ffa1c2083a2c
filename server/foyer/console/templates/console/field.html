{% load console %}

{% if field.widget_type == "checkbox" %}
  <div class="console-rows">
    <label class="console-row">
      <span class="console-tick">{{ field }}{% render_icon "check" %}</span>
      <span class="console-row-title">{{ field.label }}</span>
    </label>
  </div>
{% else %}
  <div class="console-field">
    <label for="{{ field.id_for_label }}">{{ field.label }}</label>
    {{ field }}
    {% if field.help_text %}<p class="console-caption" id="{{ field.auto_id }}_helptext">{{ field.help_text }}</p>{% endif %}
    {{ field.errors }}
  </div>
{% endif %}
