{% load console %}

{% if original %}
  <section class="console-group-members">
    <div class="console-section">
      <h2 class="console-eyebrow">{{ member_page.paginator.count|floatformat:"g" }} member{{ member_page.paginator.count|pluralize }}</h2>
      {% if has_change_permission and member_page %}
        <a class="console-link" href="{% url 'admin:tenants_membership_changelist' %}?group={{ original.id }}">Change or export</a>
      {% endif %}
    </div>
    <ul class="console-rows">
      {% for member in member_page %}
        <li class="console-row">
          {% render_avatar member %}
          <div class="console-grow">
            {% if has_change_permission %}
              <a class="console-row-title" href="{% url 'admin:tenants_membership_change' member.id %}">{{ member }}</a>
            {% else %}
              <span class="console-row-title">{{ member }}</span>
            {% endif %}
            {% if member.email %}
              <span class="console-caption"><a href="mailto:{{ member.email|urlencode:'@' }}">{{ member.email }}</a>{% if member.is_invited %} · Not joined yet{% endif %}</span>
            {% endif %}
            {% for link in member.guardian_links.all %}
              <span class="console-caption">Guardian: {% if link.guardian.name %}{{ link.guardian.name }} · {% endif %}<a href="mailto:{{ link.guardian.email|urlencode:'@' }}">{{ link.guardian.email }}</a></span>
            {% endfor %}
          </div>
        </li>
      {% empty %}
        <li class="console-row">
          <p>
            Nobody is in this group yet.
            {% if has_change_permission %}Tick people in <a class="console-link" href="{% url 'admin:tenants_membership_changelist' %}">Members</a>, then choose “Add to group”.{% else %}An administrator can add people.{% endif %}
          </p>
        </li>
      {% endfor %}
    </ul>
    {% include "console/pagination.html" with page=member_page %}
  </section>
{% endif %}
