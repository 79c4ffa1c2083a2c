<section>
  <h3>Already listed</h3>
  {% if plan.differing_count %}
    <p>The file has other groups or guardians for {{ plan.differing_count|floatformat:"g" }} member{{ plan.differing_count|pluralize }}. Names, addresses and roles stay as they are.</p>
    <label class="import-choice">
      <input type="checkbox" id="update_members" name="update_members" {% if options.update_members %}checked{% endif %}>
      Update their groups and add their guardians
    </label>
  {% else %}
    <p>Their groups and guardians already match the file, so nothing changes for them.</p>
  {% endif %}
  {% if options.update_members and leave_choices %}
    <fieldset class="import-leave-choices">
      <legend>Nobody leaves a group unless you tick it here. A blank cell changes nothing, so in a column of ticks write “no”.</legend>
      {% for choice in leave_choices %}
        <label class="import-choice">
          <input type="checkbox" id="{{ choice.option_name }}" name="{{ choice.option_name }}" {% if choice.is_checked %}checked{% endif %}>
          {{ choice.label }}
        </label>
      {% endfor %}
    </fieldset>
  {% endif %}
  {% if change_groups %}
    <ul class="import-rows">
      {% for description, names in change_groups %}
        <li><strong>{{ description }}</strong> <p>{{ names|join:", " }}</p></li>
      {% endfor %}
    </ul>
  {% endif %}
  {% if preview.release_lines %}
    <div class="import-warning" role="status">
      <strong>They lose what only those groups can use, and are told</strong>
      <ul class="console-list">
        {% for line in preview.release_lines %}<li>{{ line }}</li>{% endfor %}
      </ul>
    </div>
  {% endif %}
</section>
