{% if adminform.form.conflict %}
  <section class="console-card console-export">
    <h3>These bookings would be cancelled</h3>
    <ul>{{ adminform.form.list_conflict_names|unordered_list }}</ul>
    <label class="console-error console-row-button">
      <input type="checkbox" name="confirmed_digest" value="{{ adminform.form.conflict.digest }}">
      Cancel them and tell their members when I save
    </label>
  </section>
{% endif %}
