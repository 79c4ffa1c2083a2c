{% extends "organising/page.html" %}

{% block main %}
  <form method="get" class="console-column">
    <p id="file-error" role="alert">{{ file_error }}</p>
    {% for option_name, value in options.items %}
      {% if option_name != file_error.option_name %}<input type="hidden" name="{{ option_name }}" value="{{ value }}">{% endif %}
    {% endfor %}
    {% if file_error.choices %}
      <div role="radiogroup" aria-labelledby="file-error" class="console-rows">
        {% for value, label in file_error.choices.items %}
          <label class="console-row">
            <span class="console-tick">
              <input type="radio" name="{{ file_error.option_name }}" value="{{ value }}" {% if forloop.first %}checked{% endif %}>
              <span class="material-symbols-outlined" aria-hidden="true">check</span>
            </span>
            {{ label }}
          </label>
        {% endfor %}
      </div>
    {% endif %}
    <div class="console-buttons">
      {% if file_error.choices %}<button class="console-button primary">Preview</button>{% endif %}
      <a class="console-button" href="{% url 'admin:member_import' %}">Choose another file</a>
    </div>
  </form>
{% endblock %}
