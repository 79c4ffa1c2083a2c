{% extends "admin/base_site.html" %}
{% load unfold %}

{% block content %}
  {% with new_count=plan.new_entries|length error_count=plan.errors|length %}
    <form method="post" class="console-page">
      {% csrf_token %}
      <h2 class="console-title">{{ new_count|yesno:"Check before inviting,Nobody new to invite" }}</h2>
      <div class="console-cards">
        <p class="console-card"><strong class="console-title">{{ new_count|floatformat:"g" }}</strong> to invite</p>
        <p class="console-card"><strong class="console-title">{{ plan.existing_count|floatformat:"g" }}</strong> already on the list, left unchanged</p>
        <p class="console-card"><strong class="console-title">{{ error_count|floatformat:"g" }}</strong> skipped because of an error</p>
      </div>
      {% if plan.new_group_names %}<p><strong>New groups:</strong> {{ plan.new_group_names|join:", "|truncatechars_html:600 }}</p>{% endif %}
      {% if plan.ignored_labels %}<p><strong>Columns left out:</strong> {{ plan.ignored_labels|join:", "|truncatechars_html:600 }}</p>{% endif %}
      <div class="console-buttons">
        {% if new_count %}
          {% component "unfold/components/button.html" with submit=1 %}Invite {{ new_count|floatformat:"g" }} member{{ new_count|pluralize }}{% endcomponent %}
        {% endif %}
        {% include "members/import_restart_button.html" %}
      </div>
      {% if row_errors %}
        <div class="console-table">
          <table>
            <caption>Skipped rows{% if error_count > row_errors|length %} (the first {{ row_errors|length }}){% endif %}. You can correct them and import the file again.</caption>
            <tr><th>Row</th><th>Error</th></tr>
            {% for row_error in row_errors %}
              <tr><td>{{ row_error.row_number }}</td><td class="console-error">{{ row_error.message }}</td></tr>
            {% endfor %}
          </table>
        </div>
      {% endif %}
      {% if entries %}
        <div class="console-table">
          <table>
            <caption>New members{% if new_count > entries|length %} (a sample of {{ entries|length }}){% endif %}</caption>
            <tr><th>Row</th><th>Name</th><th>Email</th><th>Groups</th></tr>
            {% for entry in entries %}
              <tr><td>{{ entry.row_number }}</td><td>{{ entry.name }}</td><td>{{ entry.email }}</td><td>{{ entry.group_names|join:", " }}</td></tr>
            {% endfor %}
          </table>
        </div>
      {% endif %}
      {% if request.GET %}<p>Doesn’t look right? <a class="console-link" href="{{ request.path }}">Change your answers about this file</a></p>{% endif %}
    </form>
  {% endwith %}
{% endblock %}
