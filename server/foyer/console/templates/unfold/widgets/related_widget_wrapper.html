{% extends "unfold/widgets/related_widget_wrapper.html" %}
{% load console %}

{% block links %}
  {% if can_add_related and not is_hidden %}
    <a class="console-button soft related-widget-wrapper-link add-related" id="add_id_{{ name }}" data-popup="yes" href="{{ add_related_url }}?{{ url_params }}" title="New {{ model }}">{% render_icon "add" %} New</a>
  {% endif %}
{% endblock %}
