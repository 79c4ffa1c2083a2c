<section>
  <h3 class="console-eyebrow">Columns</h3>
  <p>
    Check how each column is used.
    {% if request.GET %}Wrong letters or the wrong sheet? <a class="console-link" href="{{ request.path }}">Change that</a>{% endif %}
  </p>
  {% if preview.column_error %}<p class="console-rows danger import-message" role="alert">{{ preview.column_error }}</p>{% endif %}
  <ul class="console-rows import-rows">
    {% for column in preview.columns %}
      <li class="{% if column.use == 'ignored' %}import-ignored{% endif %}">
        <div>
          <strong class="console-row-title">{{ column.title|truncatechars:60 }}</strong>
          <p class="import-samples">{% for sample in column.samples %}{{ sample|truncatechars:40 }}{% if not forloop.last %} · {% endif %}{% empty %}Empty{% endfor %}</p>
        </div>
        <label class="import-field">
          Use as
          <select id="{{ column.option_name }}" name="{{ column.option_name }}" aria-label="Use as, for {{ column.title|truncatechars:60 }}">
            {% for use in column.available_uses %}
              <option value="{{ use.value }}" {% if use == column.use %}selected{% endif %}>{{ use.label }}</option>
            {% endfor %}
          </select>
        </label>
      </li>
    {% endfor %}
  </ul>
</section>
