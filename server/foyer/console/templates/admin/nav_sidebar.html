{# Always shown on a wide screen, and a drawer on a narrow one. #}
<div class="relative z-60 hidden xl:block" x-bind:class="{'block!': sidebarMobileOpen}">
  <div class="console-backdrop xl:hidden!" x-on:click="sidebarMobileOpen = false"></div>
  <div class="fixed w-[288px] xl:relative">
    <div id="nav-sidebar" class="bottom-0 fixed max-h-screen top-0 w-[288px]">
      {% include "unfold/helpers/navigation.html" %}
    </div>
  </div>
</div>
