{% extends "unfold/layouts/unauthenticated.html" %}
{% load static %}

{% block title %}{{ title }} | {{ site_title }}{% endblock %}

{% block content %}
  <form method="post" class="console-page">
    {% csrf_token %}
    {% if email %}
      <h1 class="console-title">Check your e-mail</h1>
      <p>We sent a code to <strong>{{ email }}</strong>. It works for ten minutes.</p>
    {% else %}
      <h1 class="console-title">{{ site_title }}</h1>
      <p>Enter your address and we’ll e-mail you a sign-in code.</p>
    {% endif %}
    {% include "unfold/helpers/messages/error.html" with errors=form.non_field_errors %}
    <div>
      {% for field in form %}{% include "unfold/helpers/field.html" %}{% endfor %}
    </div>
    <button type="submit" class="console-button primary large">{{ email|yesno:"Sign in,Send code" }}</button>
    {% if email %}
      <a class="console-link" href="{% url 'admin:login' %}{% querystring %}">Get a new code or use another address</a>
    {% endif %}
  </form>
  <script type="module" src="{% static 'console/submit_once.js' %}"></script>
{% endblock %}
