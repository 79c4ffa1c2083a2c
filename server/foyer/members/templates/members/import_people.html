<section>
  <h3 class="console-eyebrow">New members</h3>
  {% if plan.new_people|length > people|length %}<p>This is a sample of {{ people|length }}.</p>{% endif %}
  <ul class="console-rows import-rows">
    {% for person in people %}
      <li>
        <div>
          <strong class="console-row-title">{{ person.name|default:"No name yet" }}</strong>
          <p>{{ person.email|default:"No sign-in of their own" }}</p>
        </div>
        <div>
          {% for group_name in person.group_names %}<span class="import-tag">{{ group_name }}</span> {% endfor %}
          {% if person.is_guardian_only %}<p>Guardian only</p>{% endif %}
          {% for guardian in person.guardians %}
            <p>Guardian: {{ guardian }}{% if guardian.name %} ({{ guardian.email }}){% endif %}</p>
          {% endfor %}
        </div>
      </li>
    {% endfor %}
  </ul>
</section>
