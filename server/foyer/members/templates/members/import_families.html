<section>
  <h3 class="console-eyebrow">{{ shared_addresses|pluralize:"Is this a family?,Are these families?" }}</h3>
  <p>These people share an e-mail address. A guardian signs in with it and replies for the others. In a couple, each needs their own address.</p>
  {% if shared_addresses|length > 1 %}
    <div class="console-rows">
      {% include "members/import_tick.html" with option_name="accept_families" is_checked=options.accept_families label="All that I haven’t answered are children, listed with a parent’s address" %}
    </div>
  {% endif %}
  <ul class="console-rows import-rows">
    {% for address in shared_addresses %}
      <li>
        <div>
          <strong class="console-row-title">{{ address.names_by_row.values|join:", "|truncatechars_html:300 }}</strong>
          <p>{{ address.email }}</p>
        </div>
        <div class="import-fields">
          <select id="{{ address.option_name }}" name="{{ address.option_name }}" aria-label="Is {{ address.email }} a family’s address?" required>
            <option value="">Choose an answer</option>
            {% for value, label in address.choices.items %}
              <option value="{{ value }}" {% if value == address.answer %}selected{% endif %}>{{ label }}</option>
            {% endfor %}
          </select>
          {% if address.needs_guardian_name %}
            <label class="import-field">
              Parent’s name
              <input type="text" id="{{ address.option_name }}_name" name="{{ address.option_name }}_name" value="{{ address.guardian_name }}" maxlength="100" autocomplete="off" placeholder="Or they enter it on joining" hx-preserve>
            </label>
          {% endif %}
        </div>
      </li>
    {% endfor %}
  </ul>
  {% if plan.shared_addresses|length > shared_addresses|length %}
    <p>These are the first {{ shared_addresses|length }} of {{ plan.shared_addresses|length|floatformat:"g" }}. To answer for the others one by one, import the file again afterwards.</p>
  {% endif %}
</section>
