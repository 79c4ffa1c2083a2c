{% extends "organising/page.html" %}
{% load admin_urls console %}

{% block bodyclass %}{% if waiting_rows %}organising-wide{% endif %}{% endblock %}

{% block bar %}{% include "console/phone_bar.html" %}{% endblock %}

{% block eyebrow %}{% now "l j F" %}{% endblock %}

{% block headline_action %}
  {% if addable_models %}
    <details class="console-dropdown" x-on:click.outside="$el.open = false">
      <summary class="console-button primary">{% render_icon "add" %} New</summary>
      <div>
        {% for model in addable_models %}
          <a class="console-menu-item" href="{% url model|admin_urlname:'add' %}">{{ model.verbose_name|capfirst }}</a>
        {% endfor %}
      </div>
    </details>
  {% endif %}
{% endblock %}

{% block main %}
  {% include "organising/name_prompt.html" %}
  <div class="organising-columns">
    <div class="console-column">
      <div class="console-rows">
        {% for row in overview.today_rows %}
          {% include "organising/plan_row.html" %}
        {% empty %}
          <div class="console-row">
            <span class="console-disc soft">{% render_icon "sunny" %}</span>
            <span class="console-row-title">Nothing is planned for today</span>
          </div>
        {% endfor %}
      </div>
      {% if overview.upcoming_rows %}
        <div class="console-section">
          <h2 class="console-eyebrow">Next seven days</h2>
          {# On a phone, a longer list pushes the next section off the screen. #}
          {% if waiting_rows and overview.upcoming_rows|length > 4 %}
            <a class="organising-jump" href="#waiting">Waiting ({{ waiting_rows|length }}) {% render_icon "arrow_downward" %}</a>
          {% endif %}
        </div>
        <div class="console-rows">
          {% for row in overview.upcoming_rows %}{% include "organising/plan_row.html" %}{% endfor %}
        </div>
      {% endif %}
      {% if overview.has_more_plans %}
        <p class="console-caption organising-hint">There is more this week. The lists in the menu have everything.</p>
      {% endif %}
    </div>
    {% if waiting_rows %}
      <div class="console-column organising-waiting" id="waiting">
        <h2 class="console-section console-eyebrow">Waiting</h2>
        <div class="console-rows">
          {% for row in waiting_rows %}
            <a class="console-row" href="{{ row.url }}">
              <span class="console-disc {{ row.tone }}">{% render_icon row.icon %}</span>
              <span class="console-grow">
                <span class="console-row-title">{{ row.title }}</span>
                <span class="console-caption">{{ row.caption }}</span>
              </span>
              {% render_icon "chevron_right" "console-chevron" %}
            </a>
          {% endfor %}
        </div>
      </div>
    {% endif %}
  </div>
{% endblock %}
