{% extends "organising/page.html" %}
{% load console %}

{% block actions %}
  <details class="console-dropdown" x-on:click.outside="$el.open = false">
    <summary class="console-button round surface" aria-label="More">{% render_icon "more_horiz" %}</summary>
    <div>
      {% block menu %}
        <a class="console-menu-item" data-export href="{% url 'admin:audience_export' audience.model_name audience.item.id 'xlsx' %}">{% render_icon "download" %} Export for Excel</a>
        <a class="console-menu-item" data-export href="{% url 'admin:audience_export' audience.model_name audience.item.id 'csv' %}">{% render_icon "download" %} Export as CSV</a>
      {% endblock %}
    </div>
  </details>
  {% if edit_url %}<a class="console-button surface" href="{{ edit_url }}">Edit</a>{% endif %}
{% endblock %}

{% block main %}
  {% if audience.item.cancelled_at %}
    <p class="console-message error">Cancelled{% if audience.item.cancellation_reason %}: {{ audience.item.cancellation_reason }}{% endif %}</p>
  {% endif %}

  <nav class="console-chips" aria-label="Status">
    {% for status, label, member_count in chips %}
      <a class="console-chip" href="{% querystring status=status page=None %}" {% if status == selected_status %}aria-current="page"{% endif %}>{{ label }} {{ member_count|floatformat:"g" }}</a>
    {% endfor %}
  </nav>

  {% if audience.is_open %}
    {% if selected_status == "not_joined" and counts.not_joined %}
      {% include "organising/follow_up.html" with url_name="admin:audience_invite" state=invitation member_count=counts.not_joined verb="joined" sent_prefix="Invited again" hint="Each gets an e-mail" button_label="Invite again" %}
    {% elif counts.pending %}
      {% include "organising/follow_up.html" with url_name="admin:audience_remind" state=reminder member_count=counts.pending verb=audience.pending_verb sent_prefix="Last reminded" hint="Only they get the reminder" button_label="Remind" %}
    {% endif %}
  {% endif %}

  {% if has_search %}
    <form class="console-field" role="search">
      <input type="hidden" name="status" value="{{ selected_status }}">
      <input type="search" name="q" value="{{ search_text }}" placeholder="Find a name" aria-label="Find a name">
    </form>
  {% endif %}

  {% block list_heading %}{% endblock %}
  <ul class="console-rows" aria-label="Members">
    {% for member in page %}
      <li class="organising-member">
        {% block member %}<div class="console-row">{% include "organising/member.html" %}</div>{% endblock %}
      </li>
    {% empty %}
      <li class="console-row">{{ search_text|yesno:"Nobody on this list has that name.,Nobody is on this list." }}</li>
    {% endfor %}
  </ul>
  {% if audience.is_personal and not counts %}
    <p class="console-caption organising-hint">Children without their own sign-in are left out, because guardians can’t answer this for them. Guardians do answer events and forms.</p>
  {% endif %}

  {% if page.has_other_pages %}
    <nav class="console-bar" aria-label="Pages">
      <span class="console-caption console-grow px-1">{{ page.start_index|floatformat:"g" }}–{{ page.end_index|floatformat:"g" }} of {{ page.paginator.count|floatformat:"g" }}</span>
      {% if page.has_previous %}<a class="console-button" href="{% querystring page=page.previous_page_number %}">Previous</a>{% endif %}
      {% if page.has_next %}<a class="console-button" href="{% querystring page=page.next_page_number %}">Next</a>{% endif %}
    </nav>
  {% endif %}
{% endblock %}
