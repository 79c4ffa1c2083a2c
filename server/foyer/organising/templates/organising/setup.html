{% extends "organising/page.html" %}
{% load console %}

{% block bar %}{% include "console/phone_bar.html" %}{% endblock %}

{% block main %}
  {% include "organising/name_prompt.html" %}
  <ol class="console-rows">
    {% for step in steps %}
      <li class="console-row organising-step">
        {% if step.is_done %}
          <span class="console-disc primary" role="img" aria-label="Done">{% render_icon "check" %}</span>
        {% else %}
          <span class="console-disc soft" aria-hidden="true">{{ forloop.counter }}</span>
        {% endif %}
        <div>
          <h2 class="console-row-title">{{ step.title }}</h2>
          <p class="console-caption">{{ step.caption }}</p>
        </div>
        <a class="console-button{% if step == next_step %} primary{% endif %}" href="{% url step.url_name %}">{{ step.button_label }}</a>
      </li>
    {% endfor %}
  </ol>
  <p class="console-caption organising-hint">
    No spreadsheet? <a class="console-link underline" href="{% url 'admin:tenants_membership_add' %}">Add members one by one</a>.<br>
    Once you’re set up, this page shows the week’s plans and who is missing.
  </p>
{% endblock %}
