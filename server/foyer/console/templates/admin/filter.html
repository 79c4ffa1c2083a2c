{% load console %}

<details class="console-dropdown console-filter" x-on:click.outside="$el.open = false">
  <summary class="console-chip"{% if not choices.0.selected %} aria-current="true"{% endif %}>
    <span class="truncate">{{ title|capfirst }}{% for choice in choices %}{% if choice.selected and not forloop.first %}: {{ choice.display|default:"None" }}{% endif %}{% endfor %}</span>
    {% render_icon "expand_more" %}
  </summary>
  <div>
    {% for choice in choices %}
      <a class="console-menu-item" href="{{ choice.query_string }}"{% if choice.selected %} aria-current="true"{% endif %}>{{ choice.display|default:"None" }}</a>
    {% endfor %}
  </div>
</details>
