{% for version, rows in versions %}
  <details class="py-2">
    <summary class="cursor-pointer font-semibold text-important">
      {{ version.submitted_at|date:"D j M Y, H:i" }}
      {% if version.decided_at %}· {{ version.get_decision_display }}{% endif %}
    </summary>
    <p class="my-4">
      {% if version.decision_note %}“{{ version.decision_note|linebreaksbr }}”<br>{% endif %}
      <span class="text-subtle">{{ version.decided_by|default:"" }}</span>
    </p>
    {% include "forms/answers.html" %}
  </details>
{% endfor %}
