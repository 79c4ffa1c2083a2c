<input type="file" name="{{ widget.name }}"{% include "django/forms/widgets/attrs.html" %}>
