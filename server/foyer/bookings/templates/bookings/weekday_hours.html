<div id="{{ widget.attrs.id }}" class="weekday-hours">
  {% for row in rows %}
    <div class="weekday-hours-row" role="group" aria-label="{{ row.label }}">
      <span>{{ row.label|slice:":3" }}</span>
      <input type="time" name="{{ row.name }}_from" value="{{ row.times.0 }}" aria-label="{{ row.label }}: open from">
      <input type="time" name="{{ row.name }}_to" value="{{ row.times.1 }}" aria-label="{{ row.label }}: open to">
      <label>
        <input type="checkbox" name="{{ row.name }}_closed" aria-label="Closed on {{ row.label }}"{% if row.times is None %} checked{% endif %}>
        Closed
      </label>
    </div>
  {% endfor %}
</div>
