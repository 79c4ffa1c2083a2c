{% extends "admin/change_list.html" %}
{% load admin_list console static %}

{% block title %}{{ opts.verbose_name_plural|capfirst }} | {{ site_title }}{% endblock %}

{% block extrahead %}<script type="module" src="{% static 'console/selection.js' %}"></script>{% endblock %}

{% block content %}
  <div class="console-list-page">
    {% if cl.model_admin.list_before_template %}{% include cl.model_admin.list_before_template %}{% endif %}
    <div class="console-toolbar">
      {% if cl.search_fields %}
        <form class="console-search" role="search">
          {% render_icon "search" %}
          <input type="search" name="q" value="{{ cl.query }}" aria-label="Search" placeholder="{{ cl.search_help_text|default:'Search' }}">
          {% for name, value in cl.params.items %}
            {% if name != "q" and name != "period" %}<input type="hidden" name="{{ name }}" value="{{ value }}">{% endif %}
          {% endfor %}
        </form>
      {% endif %}
      {% if cl.model_admin.is_exportable %}{% include "console/export_menu.html" %}{% endif %}
      <div class="console-chips">
        {% for spec in cl.filter_specs %}{% admin_list_filter cl spec %}{% endfor %}
      </div>
    </div>
    <form id="changelist-form" method="post" action="{{ cl.get_query_string }}&amp;p={{ cl.page.number }}" novalidate>
      {% csrf_token %}
      {% include "console/form_version.html" %}
      {{ cl.formset.management_form }}
      {{ cl.formset.non_form_errors }}
      {% if cl.result_list %}
        {% result_list cl %}
        {% if cl.formset %}<button class="console-button primary" name="_save" value="Save">Save</button>{% endif %}
        {% include "console/pagination.html" with page=cl.page %}
        {% if action_form %}{% include "console/action_bar.html" %}{% endif %}
      {% else %}
        {% include "console/empty_list.html" %}
      {% endif %}
    </form>
  </div>
{% endblock %}

{% block footer %}{% endblock %}
