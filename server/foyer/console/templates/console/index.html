{% extends "admin/index.html" %}

{% block content %}
  <div class="console-page">
    {% if tenant %}
      <h2 class="console-title">{{ tenant.name }}</h2>
      <div class="console-cards">
        <section class="console-card">
          <h3>1. Make it yours</h3>
          <p>Set your logo, colour and modules. Times are entered in the {{ tenant.time_zone }} time zone.</p>
          <a class="console-link" href="{% url 'admin:members_organisationsettings_changelist' %}">Open settings</a>
        </section>
        <section class="console-card">
          <h3>2. Invite your members</h3>
          <p>
            Upload your list from a spreadsheet.
            {{ active_count|floatformat:"g" }} {{ active_count|pluralize:"person has,people have" }} joined{% if invited_count %}, and
            <a class="console-link" href="{% url 'admin:tenants_membership_changelist' %}?status=invited">{{ invited_count|floatformat:"g" }} {{ invited_count|pluralize:"hasn’t,haven’t" }} yet</a>{% endif %}.
          </p>
          <a class="console-link" href="{% url 'admin:member_import' %}">Import members</a>
        </section>
        {% if "events" in tenant.enabled_modules %}
          <section class="console-card">
            <h3>3. Fill the calendar</h3>
            <p>Enter an event once and repeat it weekly for the whole season.</p>
            <a class="console-link" href="{% url 'admin:events_event_add' %}">Publish an event</a>
          </section>
        {% endif %}
      </div>
      <h2 class="console-title console-section-title">Add something</h2>
    {% endif %}
    <div class="console-cards">
      {% for section in sidebar_navigation|slice:"1:" %}
        {% for item in section.items %}
          {% if item.add_link or not tenant %}
            <a class="console-card console-shortcut" href="{{ item.add_link|default:item.link }}">
              <span class="material-symbols-outlined console-link" aria-hidden="true">{{ item.icon }}</span>
              {{ item.add_title|default:item.title }}
            </a>
          {% endif %}
        {% endfor %}
      {% endfor %}
    </div>
  </div>
{% endblock %}
