{% load tz %}{% get_current_timezone as zone_name %}
<div class="console-time">
  {% include "django/forms/widgets/input.html" %}
  <span class="console-caption">{{ zone_name }} time</span>
</div>
