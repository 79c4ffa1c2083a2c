{% if row_messages %}
  <section>
    <h3 class="console-eyebrow">{{ heading }}</h3>
    <p>{{ hint }}{% if total_count > row_messages|length %} These are the first {{ row_messages|length }} of {{ total_count|floatformat:"g" }}.{% endif %}</p>
    <ul class="console-rows {{ tone }}">
      {% for row_message in row_messages %}
        <li class="import-message"><strong>Row {{ row_message.row_number }}</strong> {{ row_message.message }}</li>
      {% endfor %}
    </ul>
  </section>
{% endif %}
