{% extends "admin/base_site.html" %}
{% load unfold %}

{% block content %}
  <form method="get" class="console-page">
    <h2 class="console-title">{{ file_error.choices|yesno:"One question about this file,This file can’t be imported" }}</h2>
    <p id="file-error" role="alert">{{ file_error }}</p>
    {% for option_name, value in options.items %}
      {% if option_name != file_error.option_name %}<input type="hidden" name="{{ option_name }}" value="{{ value }}">{% endif %}
    {% endfor %}
    {% if file_error.choices %}
      <div role="radiogroup" aria-labelledby="file-error" class="console-card console-choices">
        {% for value, label in file_error.choices.items %}
          <label class="console-menu-item">
            <input type="radio" name="{{ file_error.option_name }}" value="{{ value }}" class="{{ form_classes.radio }}" {% if forloop.first %}checked{% endif %}>
            {{ label }}
          </label>
        {% endfor %}
      </div>
    {% endif %}
    <div class="console-buttons">
      {% if file_error.choices %}
        {% component "unfold/components/button.html" with submit=1 %}Preview{% endcomponent %}
      {% endif %}
      {% include "members/import_restart_button.html" %}
    </div>
  </form>
{% endblock %}
