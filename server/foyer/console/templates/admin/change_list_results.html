{% for field in result_hidden_fields %}{{ field }}{% endfor %}
<div class="console-results">
  <table id="result_list">
    <thead>
      <tr>
        {% for header in result_headers %}
          {% if forloop.first and "action_checkbox" in cl.list_display %}
            <th scope="col" class="action-checkbox"><label><input type="checkbox" id="select-page" aria-label="Select all on this page"></label></th>
          {% elif header.sortable %}
            <th scope="col"{% if header.sorted and cl.params.o %} aria-sort="{{ header.ascending|yesno:'ascending,descending' }}"{% endif %}><a href="{{ header.url_primary }}">{{ header.text|capfirst }}</a></th>
          {% else %}
            <th scope="col">{{ header.text|capfirst }}</th>
          {% endif %}
        {% endfor %}
      </tr>
    </thead>
    <tbody>
      {% for cells in results %}<tr>{% for cell in cells %}{{ cell }}{% endfor %}</tr>{% endfor %}
    </tbody>
  </table>
</div>
