{% if messages %}
  <div class="console-messages">
    {% for message in messages %}
      <p class="console-message {{ message.level_tag }}" role="status">{{ message }}</p>
    {% endfor %}
  </div>
{% endif %}
