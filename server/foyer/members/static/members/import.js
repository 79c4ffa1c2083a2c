// After the session or the file has expired, a refresh of the preview is redirected to another page.
document.getElementById('import-form').addEventListener('htmx:beforeSwap', (event) => {
  if (new URL(event.detail.xhr.responseURL).pathname !== window.location.pathname) {
    event.detail.shouldSwap = false;
    window.location.assign(window.location.pathname);
  }
});
