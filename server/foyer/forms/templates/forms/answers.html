<dl>
  {% for question, answer in rows %}
    <dt class="font-semibold text-important">{{ question.label }}</dt>
    <dd class="mb-4">
      {% if answer is None %}
        <span class="text-subtle">Not answered</span>
      {% elif answer.id %}
        <a class="console-link" href="{% url 'admin:forms_attachment' answer.id %}">{{ answer.name }}</a>
        ({{ answer.size_bytes|filesizeformat }})
      {% else %}
        {% if question.kind == "date" %}{{ answer|date:"l j F Y" }}{% else %}{{ answer|linebreaksbr }}{% endif %}
      {% endif %}
    </dd>
  {% endfor %}
</dl>
