{% extends "admin/base_site.html" %}

{% block title %}History of {{ object }} | {{ site_title }}{% endblock %}

{% block content %}
  <div class="console-page">
    <h2 class="console-eyebrow">History</h2>
    <ul class="console-rows">
      {% for entry in action_list %}
        <li class="console-row">
          <div>
            <span class="console-row-title">{% if entry.change_message == "[]" %}Saved.{% else %}{{ entry.get_change_message }}{% endif %}</span>
            <span class="console-caption">{{ entry.author_name }} · {{ entry.action_time }}</span>
          </div>
        </li>
      {% empty %}
        <li class="console-row">Nobody has changed this here yet.</li>
      {% endfor %}
    </ul>
    {% include "console/pagination.html" with page=action_list %}
  </div>
{% endblock %}
