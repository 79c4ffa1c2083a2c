{% extends "admin/base_site.html" %}

{% block content %}
  <form method="post" class="border border-base-200 flex flex-col gap-4 max-w-2xl p-6 rounded-default dark:border-base-800">
    {% csrf_token %}
    <p class="font-semibold">
      Everyone who is going or on the waitlist will be told. This cannot be undone.
    </p>
    <ul class="flex flex-col gap-1">
      {% for event in events %}
        <li>
          {{ event.title }} · {{ event.starts_at }}
          <input type="hidden" name="_selected_action" value="{{ event.id }}">
        </li>
      {% endfor %}
    </ul>
    <input type="hidden" name="action" value="cancel_events">
    <div class="flex gap-4 items-center">
      <button name="is_confirmed" class="bg-red-600 cursor-pointer font-medium px-3 py-2 rounded-default text-white">
        Cancel {{ events|pluralize:"this event,these events" }}
      </button>
      <a href="{{ request.get_full_path }}">Go back</a>
    </div>
  </form>
{% endblock %}
