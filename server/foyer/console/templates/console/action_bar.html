{# Shown while a row is selected. selection.js keeps the count. #}
<div class="console-action-bar">
  <p class="console-grow" id="selection-count" role="status"></p>
  <label>
    <input type="checkbox" name="select_across" value="1" data-count="{{ cl.result_count|floatformat:'g' }}">
    Select all {{ cl.result_count|floatformat:"g" }}
  </label>
  <div>
    <select name="action" aria-label="What to do" required>
      <option value="">Choose what to do…</option>
      {% for name, label in action_form.fields.action.choices %}
        {% if name %}<option value="{{ name }}">{{ label }}</option>{% endif %}
      {% endfor %}
    </select>
    <button class="console-button primary" name="index" value="0" data-export>Apply</button>
  </div>
</div>
