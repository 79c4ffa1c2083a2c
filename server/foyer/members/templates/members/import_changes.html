<section>
  <h3 class="console-eyebrow">Already listed</h3>
  {% if plan.differing_count %}
    <p>The file has other groups or guardians for {{ plan.differing_count|floatformat:"g" }} member{{ plan.differing_count|pluralize }}. Names, addresses and roles stay as they are.</p>
    <div class="console-rows">
      {% include "members/import_tick.html" with option_name="update_members" is_checked=options.update_members label="Update their groups and add their guardians" %}
    </div>
  {% else %}
    <p>Their groups and guardians already match the file, so nothing changes for them.</p>
  {% endif %}
  {% if options.update_members and leave_choices %}
    <p>Nobody leaves a group unless you tick it here. A blank cell changes nothing, so in a column of ticks write “no”.</p>
    <div class="console-rows">
      {% for choice in leave_choices %}
        {% include "members/import_tick.html" with option_name=choice.option_name is_checked=choice.is_checked label=choice.label %}
      {% endfor %}
    </div>
  {% endif %}
  {% if change_groups %}
    <ul class="console-rows import-rows">
      {% for description, names in change_groups %}
        <li><strong class="console-row-title">{{ description }}</strong> <p>{{ names|join:", " }}</p></li>
      {% endfor %}
    </ul>
  {% endif %}
  {% if preview.release_lines %}
    <div class="console-rows warning import-releases" role="status">
      <strong>Leaving those groups changes their plans</strong>
      <ul class="console-list">
        {% for line in preview.release_lines %}<li>{{ line }}</li>{% endfor %}
      </ul>
    </div>
  {% endif %}
</section>
