{% extends "organising/page.html" %}

{% block bar %}{% include "console/phone_bar.html" %}{% endblock %}

{% block main %}
  <form class="console-column">
    <p class="console-caption px-1">A spreadsheet with a row for each member, and a column for each event at which attendance was taken.</p>
    {% include "console/field.html" with field=form.group %}
    <div class="organising-period">
      {% include "console/field.html" with field=form.first_day %}
      {% include "console/field.html" with field=form.last_day %}
    </div>
    {% for extension, label in form.extension.field.choices %}
      <button class="console-button large {% if forloop.first %}primary{% endif %}" name="extension" value="{{ extension }}" data-export>{{ label }}</button>
    {% endfor %}
  </form>
{% endblock %}
