{% extends "admin/base.html" %}
{% load static %}

{% block base %}
  {{ block.super }}
  <p id="offline-message" class="console-message warning console-offline" role="alert" hidden>You’re offline. Keep this page open, and save when you’re back online.</p>
  <script type="module" src="{% static 'console/offline.js' %}"></script>
  <script type="module" src="{% static 'console/saved_forms.js' %}"></script>
  <script type="module" src="{% static 'console/field_errors.js' %}"></script>
  <script type="module" src="{% static 'console/export_once.js' %}"></script>
{% endblock %}
