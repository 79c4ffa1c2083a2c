{% if row_messages %}
  <section class="console-table">
    <h3>{{ heading }}</h3>
    <p>{{ hint }}{% if total_count > row_messages|length %} These are the first {{ row_messages|length }} of {{ total_count|floatformat:"g" }}.{% endif %}</p>
    <table class="import-messages">
      <tr><th>Row</th><th>Why</th></tr>
      {% for row_message in row_messages %}
        <tr><td>{{ row_message.row_number }}</td><td class="{{ message_class }}">{{ row_message.message }}</td></tr>
      {% endfor %}
    </table>
  </section>
{% endif %}
