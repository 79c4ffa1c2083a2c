{% extends "organising/page.html" %}

{% block main %}
  <form class="console-column" method="post">
    {% csrf_token %}
    <p class="console-caption px-1">The copy has the same length, place, audience, picture and duties, and no replies. It doesn’t repeat.</p>
    {% for field in form %}{% include "console/field.html" %}{% endfor %}
    <button class="console-button large primary">Publish the copy</button>
  </form>
{% endblock %}
