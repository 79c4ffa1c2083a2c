{% extends "organising/audience.html" %}
{% load console static %}

{% block extrahead %}
  {{ block.super }}
  <script type="module" src="{% static 'organising/attendance.js' %}"></script>
{% endblock %}

{% block menu %}
  <a class="console-menu-item" href="{% url 'admin:event_duplicate' audience.item.id %}">{% render_icon "content_copy" %} Duplicate</a>
  {% if audience.item.series_id %}
    <a class="console-menu-item" href="{% url 'admin:event_series_end' audience.item.id %}">{% render_icon "event_repeat" %} Change last date</a>
  {% endif %}
  {{ block.super }}
  <a class="console-menu-item" href="{% url 'admin:attendance_export' %}?group={{ audience.item.audience_group_ids.0 }}">{% render_icon "date_range" %} Attendance by period</a>
{% endblock %}

{% block actions %}
  {{ block.super }}
  {% if audience.is_cancellable %}
    <a class="console-button danger" href="{% url 'admin:event_cancel' audience.item.id %}">Cancel event</a>
  {% endif %}
{% endblock %}

{% block list_heading %}
  {% if not audience.item.cancelled_at %}
    <form id="attendance" class="console-section" method="post" action="{% url 'admin:event_attendance' audience.item.id %}" autocomplete="off">
      {% csrf_token %}
      <h2 class="console-eyebrow">Attendance</h2>
      <output class="console-caption" name="summary">{{ audience.format_attendance }}</output>
    </form>
  {% endif %}
{% endblock %}

{% block member %}
  {% if audience.is_open and selected_status != "not_joined" %}
    <details name="reply">
      <summary class="console-row">{% include "organising/member.html" %}</summary>
      <form class="console-chips" method="post" action="{% url 'admin:event_reply' audience.item.id %}" aria-label="Reply for {{ member }}">
        {% csrf_token %}
        <input type="hidden" name="membership_id" value="{{ member.id }}">
        {% if selected_status != "not_going" %}
          <button class="console-button" name="status" value="not_going">Not going</button>
        {% endif %}
        {% if selected_status == "pending" or selected_status == "not_going" %}
          <button class="console-button primary" name="status" value="{{ audience.is_full|yesno:'waitlisted,going' }}">{{ audience.is_full|yesno:"Add to waitlist,Going" }}</button>
        {% elif selected_status == "going" and audience.is_full %}
          <p class="console-caption">The event is full, so they may not get the place back.</p>
        {% endif %}
      </form>
    </details>
  {% else %}
    {{ block.super }}
  {% endif %}
  {% if not audience.item.cancelled_at %}
    <label class="console-tick">
      <input type="checkbox" form="attendance" value="{{ member.id }}" aria-label="{{ member }} is here" {% if member.is_present %}checked{% endif %}>
      {% render_icon "check" %}
    </label>
    <p class="organising-tick-error" role="alert"></p>
  {% endif %}
{% endblock %}

{% block main %}
  {{ block.super }}
  {% if page and audience.is_open and selected_status != "not_joined" %}
    <p class="console-caption organising-hint">
      {% if audience.is_full %}The event is full.{% elif audience.remaining_capacity %}{{ audience.remaining_capacity }} place{{ audience.remaining_capacity|pluralize }} left.{% endif %}
      Tap a name to reply for that member.
    </p>
  {% endif %}
  {% with duties=audience.list_duties %}
    {% if duties %}
      <h2 class="console-section console-eyebrow">Help needed</h2>
      <ul class="console-rows">
        {% for duty in duties %}
          <li class="console-row">
            <span class="console-grow">
              <span class="console-row-title">{{ duty.title }}</span>
              <span class="console-caption">{{ duty.helper_names|join:", " }}</span>
            </span>
            {% if duty.missing_count and audience.is_open %}
              <span class="console-alert">{% render_icon "warning" %} {{ duty.missing_count }} still needed</span>
            {% endif %}
          </li>
        {% endfor %}
      </ul>
    {% endif %}
  {% endwith %}
{% endblock %}
