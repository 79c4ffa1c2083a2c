{# Of several parts the first is a Django app, such as "Tenants", and the second is the list. #}
{% if parts|length > 2 %}<a class="console-eyebrow" href="{{ parts.1.link }}">‹ {{ parts.1.title|capfirst }}</a>{% endif %}
{% with part=parts|last %}<span class="console-headline truncate">{{ part.title|capfirst }}</span>{% endwith %}
