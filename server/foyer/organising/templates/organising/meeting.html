{% extends "organising/audience.html" %}

{% block actions %}
  {{ block.super }}
  {% if audience.is_cancellable %}
    {# Opens the confirmation of the list's action. #}
    <form method="post" action="{% url 'admin:meetings_meeting_changelist' %}">
      {% csrf_token %}
      <input type="hidden" name="_selected_action" value="{{ audience.item.id }}">
      <button class="console-button danger" name="action" value="cancel_meetings">Cancel meeting</button>
    </form>
  {% endif %}
{% endblock %}
