{% extends "organising/page.html" %}
{% load console %}

{% block actions %}
  {% if edit_url %}<a class="console-button surface" href="{{ edit_url }}">Edit</a>{% endif %}
{% endblock %}

{% block main %}
  {% with reader_count=audience.list_records.count %}
    <div class="console-rows">
      <div class="console-row">
        <span class="console-disc soft">{% render_icon "visibility" %}</span>
        <p class="console-grow">
          <span class="console-row-title">{{ reader_count|floatformat:"g" }} {{ reader_count|pluralize:"person has,people have" }} read this</span>
          <span class="console-caption">Names are shown only for urgent posts.</span>
        </p>
      </div>
    </div>
  {% endwith %}
{% endblock %}
