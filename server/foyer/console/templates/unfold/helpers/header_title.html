{# Omits the first of several parts: it is the name of a Django app, such as "Tenants". #}
{% for part in parts|slice:"1:"|default:parts %}
  {% if part.link %}
    <a href="{{ part.link }}" class="min-w-0 truncate">{{ part.title|capfirst }}</a>
  {% else %}
    <span class="min-w-0 truncate">{{ part.title|capfirst }}</span>
  {% endif %}
  {% if not forloop.last %}
    <span class="material-symbols-outlined mx-2 text-base-400" aria-hidden="true">chevron_right</span>
  {% endif %}
{% endfor %}
