{% extends "public/page.html" %}
{% load i18n %}

{% block robots %}{% endblock %}

{% block title %}{% translate "Privacy policy" %}{% endblock %}

{% block content %}
  <section class="card lead">
    <div>
      <p class="eyebrow">{% translate "No advertising. No tracking." %}</p>
      <h1>{% translate "Privacy policy" %}</h1>
    </div>
    <p>{% blocktranslate %}{{ app_name }} is the members’ app of your club or workplace. It is run by {{ operator_name }}.{% endblocktranslate %}</p>
    <p>{% translate "Your organisation decides who is a member and what is shared. Your data is used only to provide the app. It is never sold." %}</p>
  </section>

  <h2 class="section-label">{% translate "What is stored" %}</h2>
  <dl class="card rows">
    <div>
      <dt>{% translate "Your account" %}</dt>
      <dd>{% translate "Your name, e-mail address, organisations, and latest language and time zone. For each signed-in phone, its language, time zone and notification address." %}</dd>
    </div>
    <div>
      <dt>{% translate "Your membership" %}</dt>
      <dd>{% translate "Your role, your groups and those you lead, your guardians or dependants, and the items lent to you, now and in the past." %}</dd>
    </div>
    <div>
      <dt>{% translate "What you do in the app" %}</dt>
      <dd>{% translate "Replies and their notes, duties, attendance, bookings, tasks, the news you’ve read, articles you’ve confirmed, your calendar link, form answers with the photos and files that you attach, guests, feedback and competition entries." %}</dd>
    </div>
    <div>
      <dt>{% translate "Notifications and settings" %}</dt>
      <dd>{% translate "The notifications sent to you, and your choices for notifications, reminders, quiet hours, language and showing your name." %}</dd>
    </div>
    <div>
      <dt>{% translate "Health data" %}</dt>
      <dd>{% translate "Only when you choose to sync a competition: your daily total of steps, distance or active minutes from Health Connect, for that competition’s dates. It is used only for its leaderboard. “Disconnect and delete synced data” removes it at once." %}</dd>
    </div>
    <div>
      <dt>{% translate "If you are a visitor" %}</dt>
      <dd>{% translate "Your name, company, host and the times of your visit. Ask the organisation that you visited to see or delete them." %}</dd>
    </div>
  </dl>

  <h2 class="section-label">{% translate "Who sees it" %}</h2>
  <dl class="card rows">
    <div>
      <dt>{% translate "Only you" %}</dt>
      <dd>{% translate "Your own tasks, your notifications and your daily health values." %}</dd>
    </div>
    <div>
      <dt>{% translate "Your administrators" %}</dt>
      <dd>{% translate "Your name and e-mail address, groups and family, replies and their notes, duties, attendance, bookings, form answers, confirmations, the urgent news you’ve opened, guests, assets, tasks they assign and feedback you send them. No organisation sees what you do in another." %}</dd>
    </div>
    <div>
      <dt>{% translate "Group leaders" %}</dt>
      <dd>{% translate "For the groups they lead: members and their guardians, replies and their notes, duties, attendance, assigned tasks, who has opened urgent news and who has sent a form. Never form answers, feedback or guests." %}</dd>
    </div>
    <div>
      <dt>{% translate "Guardians" %}</dt>
      <dd>{% translate "A member’s guardians see their name, event replies with their notes, duties, and that a form was sent for them. Only the guardian who sent a form reads its answers. Guardians never see the member’s tasks or health values, or each other’s details. Until the member has a sign-in, a guardian can download or delete their data in the app. After such a member has left, their last guardians can still have it deleted on this website." %}</dd>
    </div>
    <div>
      <dt>{% translate "Other members and visitors" %}</dt>
      <dd>{% translate "Your name and total in competitions you join, and your name at events you attend if your organisation shows who’s going. A visitor can find your name at reception." %}</dd>
    </div>
    <div>
      <dt>{% translate "Anyone with your calendar link" %}</dt>
      <dd>{% translate "The title, time and place of your family’s plans, with first names, until you turn the link off." %}</dd>
    </div>
    <div>
      <dt>{{ operator_name }}</dt>
      <dd>{% translate "Runs the server, and reads the feedback you send to the app maker, with your name, e-mail address and app version." %}</dd>
    </div>
  </dl>

  <h2 class="section-label">{% translate "Other services" %}</h2>
  <dl class="card rows">
    <div>
      <dt>{% translate "Crash reports" %}</dt>
      <dd>{% translate "If the app crashes, a technical report goes to Google’s Crashlytics, without your name or content." %}</dd>
    </div>
    <div>
      <dt>{% translate "Maps" %}</dt>
      <dd>{% translate "Site maps come from Google, or from Apple on some iPhones. Your location is never read." %}</dd>
    </div>
    <div>
      <dt>{% translate "Notifications and e-mail" %}</dt>
      <dd>{% translate "Notifications pass through Apple’s or Google’s service, and e-mails through a mail provider." %}</dd>
    </div>
  </dl>

  <h2 class="section-label">{% translate "Keeping and deleting" %}</h2>
  <dl class="card rows">
    <div>
      <dt>{% translate "How it is protected" %}</dt>
      <dd>{% translate "Everything travels encrypted. Files, form answers and other private text are stored under a separate key for each organisation." %}</dd>
    </div>
    <div>
      <dt>{% translate "How long it is kept" %}</dt>
      <dd>{% translate "Until you or your organisation delete it, also after you leave. Copies in backups go when those backups expire." %}</dd>
    </div>
    <div>
      <dt>{% translate "Your choices" %}</dt>
      <dd>{% translate "Under Profile in the app you can change your name and address, download a copy of your data, or have it deleted. Deletion takes place after seven days." %}</dd>
    </div>
  </dl>

  <h2 class="section-label">{% translate "Contact" %}</h2>
  <section class="card">
    <div>
      <p class="row-title">{{ operator_name }}</p>
      <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>
    </div>
    <a class="button small" href="{% url 'delete_data' %}">{% translate "Delete your data without the app" %}</a>
  </section>
{% endblock %}
