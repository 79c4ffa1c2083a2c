{% load unfold %}

{% url "admin:member_import" as upload_url %}
{% component "unfold/components/button.html" with href=upload_url variant="default" %}Choose another file{% endcomponent %}
