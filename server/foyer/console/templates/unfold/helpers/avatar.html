{% load console %}

{% render_avatar request.console_access.organiser|default:user %}
