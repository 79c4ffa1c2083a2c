{% extends "console/signed_out_page.html" %}
{% load static %}

{% block content %}
  <form method="post" class="console-page">
    {% csrf_token %}
    {% if email %}
      <h1 class="console-headline">Check your e-mail</h1>
      <p>We sent a code to <strong>{{ email }}</strong>. It works for ten minutes.</p>
    {% else %}
      <h1 class="console-headline">Sign in to organise</h1>
      <p>For administrators and group leaders. Enter your address and we’ll e-mail you a code.</p>
    {% endif %}
    {% for error in form.non_field_errors %}<p class="console-message error" role="alert">{{ error }}</p>{% endfor %}
    {% for field in form %}{% include "console/field.html" %}{% endfor %}
    <button type="submit" class="console-button primary large">{{ email|yesno:"Sign in,Send code" }}</button>
    {% if email %}
      <a class="console-link" href="{% url 'admin:login' %}{% querystring %}">Get a new code or use another address</a>
    {% elif request.headers.sec_fetch_site == "cross-site" %}
      {# A link from another site, such as webmail, omits the session cookie. This one sends it. #}
      <a class="console-button large" href="{% url 'admin:login' %}{% querystring %}">I’m already signed in</a>
    {% endif %}
  </form>
  <script type="module" src="{% static 'console/submit_once.js' %}"></script>
{% endblock %}
