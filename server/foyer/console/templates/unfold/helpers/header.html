{% load admin_urls unfold %}

{% if has_permission %}
  <div class="px-4">
    <header class="console-header container mx-auto">
      {% if not is_popup %}{% include "console/phone_bar.html" %}{% endif %}
      <div class="console-bar">
        <h1 class="console-breadcrumbs">
          {% if add %}
            <a class="console-eyebrow" href="{% url opts|admin_urlname:'changelist' %}">‹ {{ opts.verbose_name_plural|capfirst }}</a>
            <span class="console-headline truncate">New {{ opts.verbose_name }}</span>
          {% else %}
            {% header_title %}
          {% endif %}
        </h1>
        {% include "unfold/helpers/userlinks.html" %}
      </div>
    </header>
  </div>
{% endif %}
