{% load console %}

<div class="console-rows">
  <div class="console-row">
    <span class="console-disc warning">{% render_icon "warning" %}</span>
    <p>{{ message }}</p>
  </div>
  {% for line in effect_lines %}<p class="console-row">{{ line }}</p>{% endfor %}
</div>
