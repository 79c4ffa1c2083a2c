<div class="console-date-time">{% include "django/forms/widgets/multiwidget.html" %}</div>
