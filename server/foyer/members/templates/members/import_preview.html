{% extends "organising/page.html" %}
{% load static %}

{% block extrahead %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'members/import.css' %}">
  <script src="{% static 'members/import.js' %}" defer></script>
{% endblock %}

{% block main %}
  <form method="post" id="import-form">
    {% csrf_token %}
    {# A disabled default button keeps Return in a field from submitting the form. #}
    <button disabled hidden></button>
    <div id="import-preview" class="console-column import-preview" hx-post="{{ request.get_full_path }}" hx-vals='{"refresh": "1"}' hx-trigger="change" hx-sync="this:replace" hx-select="#import-preview" hx-swap="outerHTML">
      <input type="hidden" name="preview_digest" value="{{ preview.compute_digest }}">
      <section>
        <p>Nothing changes until you confirm. <a class="console-link" href="{% url 'admin:member_import' %}">Choose another file</a></p>
      </section>
      {% if not preview.column_error %}
        <ul class="import-counts">
          <li><strong class="console-headline">{{ plan.new_people|length|floatformat:"g" }}</strong> new</li>
          <li><strong class="console-headline">{{ plan.existing_count|floatformat:"g" }}</strong> already listed</li>
          <li><strong class="console-headline">{{ plan.errors|length|floatformat:"g" }}</strong> row{{ plan.errors|pluralize }} skipped</li>
        </ul>
      {% endif %}
      {% include "members/import_columns.html" %}
      {% if shared_addresses %}{% include "members/import_families.html" %}{% endif %}
      {% if plan.existing_count %}{% include "members/import_changes.html" %}{% endif %}
      {% include "members/import_row_messages.html" with heading="Skipped rows" hint="You can correct them and import the whole file again." row_messages=row_errors total_count=plan.errors|length tone="danger" %}
      {% include "members/import_row_messages.html" with heading="Worth checking" hint="These rows may not come out as you expect." row_messages=row_warnings total_count=plan.warnings|length tone="warning" %}
      {% if plan.new_group_names %}
        <section>
          <h3 class="console-eyebrow">{{ plan.new_group_names|length|floatformat:"g" }} new group{{ plan.new_group_names|pluralize }}</h3>
          <p>{{ plan.new_group_names|join:", "|truncatechars_html:600 }}</p>
        </section>
      {% endif %}
      {% if people %}{% include "members/import_people.html" %}{% endif %}
      <footer class="import-footer">
        {% if invitation_count %}
          {% include "members/import_tick.html" with option_name="defer_invitations" is_checked=options.defer_invitations label="Don’t send invitations yet" %}
        {% elif not confirmation_label %}
          <p class="import-choice">With these choices there is nothing to import.</p>
        {% endif %}
        {% if confirmation_label %}<button class="console-button primary large">{{ confirmation_label }}</button>{% endif %}
      </footer>
    </div>
  </form>
{% endblock %}
