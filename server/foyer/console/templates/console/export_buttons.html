{% load admin_urls unfold %}

<div class="console-buttons console-export">
  {% block leading_buttons %}{% endblock %}
  {% url cl.opts|admin_urlname:"export_xlsx" as xlsx_url %}
  {% component "unfold/components/button.html" with href=xlsx_url|add:cl.get_query_string variant="default" %}
    <span class="material-symbols-outlined" aria-hidden="true">download</span> Export for Excel
  {% endcomponent %}
  {% url cl.opts|admin_urlname:"export_csv" as csv_url %}
  {% component "unfold/components/button.html" with href=csv_url|add:cl.get_query_string variant="default" %}
    <span class="material-symbols-outlined" aria-hidden="true">download</span> Export as CSV
  {% endcomponent %}
</div>
