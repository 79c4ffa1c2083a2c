{% load i18n %}
<section class="card">
  <div>
    <h2 class="row-title">{% blocktranslate %}Get the {{ app_name }} app{% endblocktranslate %}</h2>
    <p class="caption">
      {% if store_links %}
        {% translate "For reminders, and everything else from your organisation." %}
      {% else %}
        {% translate "Ask your organisation’s administrator where to download it." %}
      {% endif %}
    </p>
  </div>
  {% if store_links %}
    <div class="button-row">
      {% for label, url in store_links %}<a class="button small" href="{{ url }}">{{ label }}</a>{% endfor %}
    </div>
  {% endif %}
</section>
