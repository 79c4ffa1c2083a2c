{% load unfold %}

{% if has_permission %}
  <div class="px-4">
    <header class="console-header container mx-auto">
      {% if not is_popup %}{% include "console/phone_bar.html" %}{% endif %}
      <div class="console-bar">
        <h1 class="console-breadcrumbs">{% header_title %}</h1>
        {% include "unfold/helpers/userlinks.html" %}
      </div>
    </header>
  </div>
{% endif %}
