{% extends "admin/base_site.html" %}
{% load admin_urls console %}

{% block content %}
  <form method="post" class="console-page console-confirmation">
    {% csrf_token %}
    {# Repeats a bulk action's selection, which stays small when it is "all matching rows". #}
    {% for field_name, values in request.POST.lists %}
      {% if field_name == "action" or field_name == "select_across" or field_name == "_selected_action" %}
        {% for value in values %}<input type="hidden" name="{{ field_name }}" value="{{ value }}">{% endfor %}
      {% endif %}
    {% endfor %}
    {% if queryset %}<input type="hidden" name="selection_digest" value="{% compute_selection_digest opts queryset %}">{% endif %}
    {% block question %}
      <input type="hidden" name="is_confirmed" value="yes">
      <section class="console-card">
        <h2 class="console-title">{{ title }}</h2>
        <ul class="console-row-title">{{ row_names|unordered_list }}</ul>
      </section>
      {% include "console/effects.html" %}
    {% endblock %}
    <div class="console-buttons">
      {% if not protected %}
        <button type="submit" class="console-button danger large">{{ submit_label|default:"Yes, delete" }}</button>
      {% endif %}
      <a class="console-button large" href="{% url opts|admin_urlname:'changelist' %}">Go back</a>
    </div>
  </form>
{% endblock %}
