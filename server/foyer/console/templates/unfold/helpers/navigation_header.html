{% load static %}

{% with access=request.console_access tenant=request.console_access.organiser.tenant %}
  <div class="console-brand" x-data="{ isSwitchOpen: false }">
    <a href="{% url 'admin:index' %}">
      {% if tenant.logo_url %}
        <img src="{{ tenant.logo_url }}" alt="">
      {% elif not tenant %}
        <img src="{% static 'public/mark.svg' %}" alt="">
      {% endif %}
      <span>{{ tenant.name|default:site_title }}</span>
    </a>
    {% if access.memberships|length > 1 %}
      <button type="button" class="material-symbols-outlined" aria-label="Switch organisation" title="Switch organisation" x-on:click="isSwitchOpen = !isSwitchOpen">unfold_more</button>
      <form method="post" action="{% url 'admin:switch_tenant' %}" x-cloak x-show="isSwitchOpen" x-on:click.outside="isSwitchOpen = false">
        {% csrf_token %}
        {% for membership in access.memberships %}
          <button class="console-menu-item" name="tenant_id" value="{{ membership.tenant_id }}">
            <span class="material-symbols-outlined" aria-hidden="true">{% if membership.tenant == tenant %}radio_button_checked{% else %}radio_button_unchecked{% endif %}</span>
            {{ membership.tenant.name }}
          </button>
        {% endfor %}
      </form>
    {% endif %}
    <button type="button" class="material-symbols-outlined xl:hidden!" aria-label="Close menu" x-on:click="sidebarMobileOpen = false">close</button>
  </div>
{% endwith %}
