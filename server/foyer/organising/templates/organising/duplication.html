{% extends "organising/page.html" %}
{% load console %}

{% block main %}
  <form class="console-column" method="post">
    {% csrf_token %}
    <p class="console-caption px-1">The copy has the same length, place, audience, picture and duties, and no replies. It doesn’t repeat.</p>
    {% for field in form %}
      {% if field.name != "should_notify" %}{% include "organising/field.html" %}{% endif %}
    {% endfor %}
    <div class="console-rows">
      <label class="console-row">
        <span class="console-tick">{{ form.should_notify }}{% render_icon "check" %}</span>
        <span class="console-row-title">{{ form.should_notify.label }}</span>
      </label>
    </div>
    <button class="console-button large primary">Publish the copy</button>
  </form>
{% endblock %}
