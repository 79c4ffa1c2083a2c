{% extends "admin/base_site.html" %}

{% block content %}
  <div class="console-page">
    <header class="console-section">
      <h2 class="console-eyebrow">{{ visits|length|default:"No" }} visitor{{ visits|pluralize }} on site</h2>
      <p>As of {% now "H:i" %} · <a class="console-link" href="{{ request.path }}">Refresh</a></p>
    </header>
    {% if visits %}
      <ul class="console-rows">
        {% for visit in visits %}
          <li class="console-row">
            <div class="console-grow">
              <span class="console-row-title">{{ visit.visitor_name }}</span>
              <p class="console-caption">{% if visit.company %}{{ visit.company }} · {% endif %}With {{ visit.host }} since {% if visit.arrived_at < day_start %}{{ visit.arrived_at|date:"D j M" }}, {% endif %}{{ visit.arrived_at|time:"H:i" }}</p>
            </div>
            <form method="post" action="{% url 'admin:visit_sign_out' visit.id %}">
              {% csrf_token %}
              <button class="console-button soft" aria-label="Sign out {{ visit.visitor_name }}">Sign out</button>
            </form>
          </li>
        {% endfor %}
      </ul>
    {% else %}
      <p class="console-empty">Visitors are listed here from when they check in until they leave.</p>
    {% endif %}
  </div>
{% endblock %}
