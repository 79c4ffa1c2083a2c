{% extends "unfold/layouts/unauthenticated.html" %}
{% load unfold %}

{% block title %}{{ title }} | {{ site_title }}{% endblock %}

{% block content %}
  <div class="console-page">
    <h1 class="console-title">{{ title }}</h1>
    <p>An organisation sees your name only once you accept. You can decline in the app.</p>
    {% for invitation in invitations %}
      <form method="post" class="console-page console-card">
        {% csrf_token %}
        <input type="hidden" name="membership_id" value="{{ invitation.id }}">
        <p><strong>{{ invitation.tenant.name }}</strong> invites you to be an administrator.</p>
        {% component "unfold/components/button.html" with submit=1 class="w-full" %}Accept{% endcomponent %}
      </form>
    {% endfor %}
    <a class="console-link" href="{% url 'admin:index' %}">Not now</a>
  </div>
{% endblock %}
