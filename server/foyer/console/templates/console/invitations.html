{% extends "console/signed_out_page.html" %}

{% block content %}
  <div class="console-page">
    <h1 class="console-headline">{{ title }}</h1>
    <p>An organisation sees your name only once you accept. You can decline in the app.</p>
    {% for invitation in invitations %}
      <form method="post" class="console-bar">
        {% csrf_token %}
        <input type="hidden" name="membership_id" value="{{ invitation.id }}">
        <p class="console-grow"><strong>{{ invitation.tenant.name }}</strong> invites you to be an administrator.</p>
        <button class="console-button primary">Accept</button>
      </form>
    {% endfor %}
    <a class="console-button large" href="{% url 'admin:index' %}">Not now</a>
  </div>
{% endblock %}
