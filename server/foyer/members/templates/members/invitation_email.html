{% extends "members/branded_page.html" %}

{% block introduction %}
  Hello{% if name %} {{ name }}{% endif %}, you’re invited to the members’ app. Open this e-mail on your phone to join.
{% endblock %}

{% block button_url %}{{ invite_url }}{% endblock %}

{% block footer %}
  <p>The code works for {{ lifetime_days }} days. You can always sign in with {{ email }} instead.</p>
  {% if is_administrator %}
    <p>You are an administrator. Invite members and publish at <a href="{{ console_url }}">{{ console_url }}</a></p>
  {% endif %}
{% endblock %}
