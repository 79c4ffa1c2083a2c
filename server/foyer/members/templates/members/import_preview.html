{% extends "admin/base_site.html" %}
{% load static unfold %}

{% block extrahead %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'members/import.css' %}">
  <script src="{% static 'members/import.js' %}" defer></script>
{% endblock %}

{% block content %}
  <form method="post" id="import-form">
    {% csrf_token %}
    {# The first submit button, so that Return in a field refreshes the preview and imports nothing. #}
    <button name="refresh" value="1" hidden></button>
    <div id="import-preview" class="console-page import-preview" hx-post="{{ request.get_full_path }}" hx-vals='{"refresh": "1"}' hx-trigger="change" hx-sync="this:replace" hx-select="#import-preview" hx-swap="outerHTML">
      <input type="hidden" name="preview_digest" value="{{ preview.compute_digest }}">
      <header>
        <h2 class="console-title">Check your list</h2>
        <p>Nothing changes until you confirm.</p>
      </header>
      {% if not preview.column_error %}
        <ul class="import-counts">
          <li><strong class="console-title">{{ plan.new_people|length|floatformat:"g" }}</strong> new</li>
          <li><strong class="console-title">{{ plan.existing_count|floatformat:"g" }}</strong> already listed</li>
          <li><strong class="console-title">{{ plan.errors|length|floatformat:"g" }}</strong> row{{ plan.errors|pluralize }} skipped</li>
        </ul>
      {% endif %}
      {% include "members/import_columns.html" %}
      {% if shared_addresses %}{% include "members/import_families.html" %}{% endif %}
      {% if plan.existing_count %}{% include "members/import_changes.html" %}{% endif %}
      {% include "members/import_row_messages.html" with heading="Skipped rows" hint="You can correct them and import the whole file again." row_messages=row_errors total_count=plan.errors|length message_class="console-error" %}
      {% include "members/import_row_messages.html" with heading="Worth checking" hint="These rows may not come out as you expect." row_messages=row_warnings total_count=plan.warnings|length message_class="" %}
      {% if plan.new_group_names %}
        <section>
          <h3>{{ plan.new_group_names|length|floatformat:"g" }} new group{{ plan.new_group_names|pluralize }}</h3>
          <p>{{ plan.new_group_names|join:", "|truncatechars_html:600 }}</p>
        </section>
      {% endif %}
      {% if people %}{% include "members/import_people.html" %}{% endif %}
      <footer class="import-footer">
        {% if invitation_count %}
          <label class="import-choice">
            <input type="checkbox" id="defer_invitations" name="defer_invitations" {% if options.defer_invitations %}checked{% endif %}>
            Don’t send the {% if invitation_count > 1 %}{{ invitation_count|floatformat:"g" }} {% endif %}invitation{{ invitation_count|pluralize }} yet
          </label>
        {% elif not confirmation_label %}
          <p class="import-choice">With these choices there is nothing to import.</p>
        {% endif %}
        <div class="console-buttons">
          {% if confirmation_label %}
            {% component "unfold/components/button.html" with submit=1 title="" %}{{ confirmation_label }}{% endcomponent %}
          {% endif %}
          {% include "members/import_restart_button.html" %}
        </div>
      </footer>
    </div>
  </form>
{% endblock %}
