{% if original %}
  <section class="console-card console-table mt-6">
    <h3>Who had it</h3>
    {% if assignments %}
      <table>
        <thead>
          <tr><th scope="col">Member</th><th scope="col">From</th><th scope="col">Until</th></tr>
        </thead>
        <tbody>
          {% for assignment in assignments %}
            <tr>
              <td>{{ assignment.membership }}</td>
              <td>{{ assignment.assigned_at|date:"j M Y, H:i" }}</td>
              <td>{{ assignment.returned_at|date:"j M Y, H:i"|default:"Still has it" }}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    {% else %}
      <p>Nobody yet. Choose an assignee above.</p>
    {% endif %}
  </section>
{% endif %}
