{% if adminform.form.conflict_names %}
  <section class="console-card console-conflict" role="alert">
    <h3>These bookings would be cancelled</h3>
    <ul class="console-list">{{ adminform.form.conflict_names|unordered_list }}</ul>
    <label class="conflict-confirmation">
      <input type="checkbox" name="confirmed_digest" value="{{ adminform.form.conflict_digest }}">
      Cancel them and tell their members when I save
    </label>
  </section>
{% endif %}
