{% extends "admin/index.html" %}
{% load console %}

{# The operator's start page. An organiser's is in `organising`. #}
{% block content %}
  <div class="console-rows">
    {% for section in sidebar_navigation|slice:"1:" %}
      {% for item in section.items %}
        <a class="console-row" href="{{ item.link }}">
          <span class="console-disc soft">{% render_icon item.icon %}</span>
          <span class="console-row-title console-grow">{{ item.title }}</span>
          {% render_icon "chevron_right" "console-chevron" %}
        </a>
      {% endfor %}
    {% endfor %}
  </div>
{% endblock %}
