{% for choice in choices %}
  <a class="console-chip" href="{{ choice.query_string }}"{% if choice.selected %} aria-current="true"{% endif %}>{{ choice.display }}</a>
{% endfor %}
