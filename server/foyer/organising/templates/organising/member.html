{% load console %}

{% render_avatar member %}
<span class="console-grow">
  <span class="console-row-title">{% if member.waitlist_position %}{{ member.waitlist_position }}. {% endif %}{{ member }}</span>
  {% if member.guardian_names %}
    <span class="console-caption">Guardian{{ member.guardian_names|pluralize }}: {{ member.guardian_names|join:", " }}</span>
  {% endif %}
  {% if member.note %}<span class="console-caption">“{{ member.note }}”</span>{% endif %}
  {% if selected_status == "not_joined" and member.name %}
    <span class="console-caption">{{ member.email }}</span>
  {% elif selected_status == "done" %}
    <span class="console-caption">{{ member.answered_at|date:"D j M Y, H:i" }}</span>
  {% endif %}
</span>
