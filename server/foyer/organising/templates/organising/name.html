{% extends "organising/page.html" %}

{% block main %}
  <form class="console-column" method="post">
    {% csrf_token %}
    {% for field in form %}{% include "console/field.html" %}{% endfor %}
    <button class="console-button large primary">Save</button>
  </form>
{% endblock %}
