{% extends "privacy/deletion_page.html" %}
{% load i18n %}

{% block content %}
  <form id="deletion-form" class="card lead" method="post">
    <div>
      <p class="eyebrow">{% translate "Delete your data" %}</p>
      <h1>{% if deletions %}{% translate "Deletion requested" %}{% else %}{% translate "What should we delete?" %}{% endif %}</h1>
    </div>
    <p>{% blocktranslate %}Nothing is deleted for seven days, so you can change your mind. After that it can’t be undone. We confirm both steps to {{ email }}.{% endblocktranslate %}</p>
    {% csrf_token %}
    <input type="hidden" name="token" value="{{ token }}">
    {% if error_message %}<p class="note danger" role="alert">{{ error_message }}</p>{% endif %}
    {% if is_cancelled %}<p class="note success" role="status">{% translate "That request is cancelled." %}</p>{% endif %}
  </form>

  {% for deletion in deletions %}
    <section class="card">
      <h2 class="row-title">
        {% if deletion.tenant %}
          {% blocktranslate with name=deletion.tenant.name %}My data in {{ name }}{% endblocktranslate %}
        {% else %}
          {% translate "My whole account" %}
        {% endif %}
      </h2>
      <p class="note warning">
        {% if deletion.is_postponed %}
          {% translate "Waiting until another member is an administrator" %}
        {% else %}
          {% blocktranslate with date=deletion.completes_at|date %}Will be deleted on {{ date }}{% endblocktranslate %}
        {% endif %}
      </p>
      <button class="button small primary" form="deletion-form" name="cancelled_id" value="{{ deletion.id }}">{% translate "Cancel deletion" %}</button>
    </section>
  {% endfor %}

  {% for dependant in dependants %}
    <section class="card">
      <div>
        <h2 id="title-{{ dependant.id }}" class="row-title">{% blocktranslate with dependant=dependant.name name=dependant.tenant.name %}The data of {{ dependant }} in {{ name }}{% endblocktranslate %}</h2>
        <p class="caption">{% translate "You can ask for this as their guardian. Deleting your own data doesn’t delete theirs." %}</p>
      </div>
      {% if dependant.deletion_due_at %}
        <p class="note warning">{% blocktranslate with date=dependant.deletion_due_at|date %}Will be deleted on {{ date }}{% endblocktranslate %}</p>
        <button class="button small primary" form="deletion-form" name="cancelled_dependant_id" value="{{ dependant.id }}" aria-describedby="title-{{ dependant.id }}">{% translate "Cancel deletion" %}</button>
      {% else %}
        <button class="button small danger" form="deletion-form" name="dependant_id" value="{{ dependant.id }}" aria-describedby="title-{{ dependant.id }}">{% translate "Request deletion" %}</button>
      {% endif %}
    </section>
  {% endfor %}
  {% if not is_account_requested %}
    {% for organisation in offered_tenants %}
      <section class="card">
        <div>
          <h2 id="title-{{ organisation.id }}" class="row-title">{% blocktranslate with name=organisation.name %}My data in {{ name }}{% endblocktranslate %}</h2>
          <p class="caption">{% translate "Your membership and data there. Your account and other organisations stay." %}</p>
        </div>
        <button class="button small danger" form="deletion-form" name="tenant_id" value="{{ organisation.id }}" aria-describedby="title-{{ organisation.id }}">{% translate "Request deletion" %}</button>
      </section>
    {% endfor %}
    <section class="card">
      <div>
        <h2 class="row-title">{% translate "My whole account" %}</h2>
        <p class="caption">{% translate "Your data in every organisation, and your sign-in." %}</p>
      </div>
      <button class="button small danger" form="deletion-form" name="is_whole_account" value="true">{% translate "Delete my account" %}</button>
    </section>
  {% endif %}
{% endblock %}
