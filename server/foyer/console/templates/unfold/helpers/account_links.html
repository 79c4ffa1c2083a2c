<form method="post" action="{% url 'admin:logout' %}">
  {% csrf_token %}
  <button type="submit" class="console-menu-item">
    <span class="material-symbols-outlined" aria-hidden="true">logout</span> Sign out
  </button>
</form>
