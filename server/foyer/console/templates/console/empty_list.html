{% load admin_urls console %}

<section class="console-empty">
  <span class="console-disc soft">{% render_icon cl.is_narrowed|yesno:"search,inbox" %}</span>
  {% if cl.is_narrowed %}
    <h2 class="console-title">Nothing matches</h2>
    <p>Try other words or fewer filters.</p>
    <a class="console-button" href="{{ request.path }}">Clear search and filters</a>
  {% elif cl.params.period == "upcoming" and cl.root_queryset.exists %}
    <h2 class="console-title">Nothing coming up</h2>
    <p>Earlier {{ opts.verbose_name_plural }} are under <a class="console-link" href="?period=any">All</a>.</p>
  {% else %}
    <h2 class="console-title">No {{ opts.verbose_name_plural }} here yet</h2>
    <p>{{ cl.model_admin.empty_list_hint }}</p>
  {% endif %}
  {% if has_add_permission and not cl.is_narrowed %}
    <a class="console-button primary" href="{% url opts|admin_urlname:'add' %}">Add one</a>
  {% endif %}
</section>
