{% load admin_urls %}

{% if show_save or show_delete_link %}
  <div class="console-submit-row">
    <div class="container mx-auto">
      <div class="console-buttons">
        {% if show_save %}<button class="console-button primary large" form="{{ opts.model_name }}_form" type="submit" name="_save">Save</button>{% endif %}
        {% if show_save_and_continue and can_change %}<button class="console-button large" form="{{ opts.model_name }}_form" type="submit" name="_continue">Save and continue editing</button>{% endif %}
        {% if show_save_and_add_another and not original %}<button class="console-button large" form="{{ opts.model_name }}_form" type="submit" name="_addanother">Save and add another</button>{% endif %}
        {% if show_delete_link and original %}
          {% url opts|admin_urlname:"delete" original.pk as delete_url %}
          <a class="console-button danger large" href="{% add_preserved_filters delete_url %}" aria-label="Delete {{ opts.verbose_name }}">Delete</a>
        {% endif %}
      </div>
    </div>
  </div>
{% endif %}
