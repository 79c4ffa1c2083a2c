{% load admin_urls console %}

<details class="console-dropdown console-export" x-on:click.outside="$el.open = false">
  <summary class="console-button surface">{% render_icon "download" %} Export</summary>
  <div>
    <a class="console-menu-item" data-export href="{% url opts|admin_urlname:'export_xlsx' %}{{ cl.get_query_string }}">Export for Excel</a>
    <a class="console-menu-item" data-export href="{% url opts|admin_urlname:'export_csv' %}{{ cl.get_query_string }}">Export as CSV</a>
  </div>
</details>
