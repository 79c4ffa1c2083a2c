{% load admin_urls console %}

{% if cl %}
  {% url cl.opts|admin_urlname:"add" as add_url %}
  <a class="console-button primary" href="{% add_preserved_filters add_url is_popup to_field %}" aria-label="Add {{ cl.opts.verbose_name }}">{% render_icon "add" %} Add</a>
{% endif %}
