{% load console %}

<div class="console-buttons">
  {% with deferred_count=cl.model_admin.count_deferred_invitations %}
    {% if deferred_count %}
      <form method="post" action="{% url 'admin:member_invite' %}">
        {% csrf_token %}
        <button class="console-button primary">{% render_icon "send" %} Send {{ deferred_count|floatformat:"g" }} waiting invitation{{ deferred_count|pluralize }}</button>
      </form>
    {% endif %}
  {% endwith %}
  <a class="console-button soft" href="{% url 'admin:member_import' %}">{% render_icon "upload" %} Import members</a>
</div>
