{% load console %}

{% with membership=request.console_access.organiser %}
  <div class="console-bar console-phone-bar">
    <button type="button" class="console-button round surface" aria-label="Open menu" x-on:click="sidebarMobileOpen = true">{% render_icon "menu" %}</button>
    <a class="console-row-title console-grow truncate" href="{% url 'admin:index' %}">{{ membership.tenant.name|default:site_title }}</a>
    {% with person=membership|default:user %}
      <details class="console-dropdown" x-on:click.outside="$el.open = false">
        <summary aria-label="Your account">{% render_avatar person %}</summary>
        <div>
          <p class="console-caption px-4 py-2 truncate">{{ person.email }}</p>
          {% include "unfold/helpers/account_links.html" %}
        </div>
      </details>
    {% endwith %}
  </div>
{% endwith %}
