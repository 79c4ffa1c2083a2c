{# An error of the whole form is shown next, and says more. #}
{% if errors and not adminform.form.non_field_errors %}
  <p class="errornote" role="alert">Not saved yet. Correct what is marked below.</p>
{% endif %}
