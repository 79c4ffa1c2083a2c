{% if request.console_access.organiser %}
  <a class="console-menu-item" href="{% url 'admin:change_name' %}">
    <span class="material-symbols-outlined" aria-hidden="true">person</span> Your name
  </a>
{% endif %}
<form method="post" action="{% url 'admin:logout' %}">
  {% csrf_token %}
  <button type="submit" class="console-menu-item">
    <span class="material-symbols-outlined" aria-hidden="true">logout</span> Sign out
  </button>
</form>
