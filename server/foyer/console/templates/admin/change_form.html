{% extends "admin/change_form.html" %}
{% load admin_urls console %}

{% block title %}{% if original %}{{ original }} | {{ opts.verbose_name_plural|capfirst }}{% else %}{{ title }}{% endif %} | {{ site_title }}{% endblock %}

{% block nav-global %}{% endblock %}

{% block nav-global-side %}
  {% if original and not is_popup and not request.console_access.is_leader %}
    <a class="console-button round surface" href="{% url opts|admin_urlname:'history' original.pk %}" aria-label="History" title="History">{% render_icon "history" %}</a>
  {% endif %}
{% endblock %}

{% block form_top %}{% include "console/form_version.html" %}{% endblock %}
