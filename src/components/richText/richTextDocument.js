// Polyline points in a 24-point square. The web view cannot use the app's icon font.
const CALLOUT_ICON_POINTS = {
  warning: '6,4 18,4 18,20 12,15.5 6,20 6,4',
  success: '5,12.5 10,17.5 19,7',
};

function escapeHtml(text) {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function buildTextElement(tagName, text) {
  return text ? `<${tagName}>${escapeHtml(text)}</${tagName}>` : '';
}

function buildCallout({ tone, title, message }) {
  return `<aside class="${tone}">
    <svg viewBox="0 0 24 24" aria-hidden="true"><polyline points="${CALLOUT_ICON_POINTS[tone]}"/></svg>
    <div>${buildTextElement('strong', title)}${buildTextElement('p', message)}</div>
  </aside>`;
}

/** Lets a table that is too wide scroll sideways by itself, so the page does not. */
function wrapTables(html) {
  return html.replace(/<table\b/g, '<div class="table">$&').replace(/<\/table>/g, '$&</div>');
}

function buildContentSecurityPolicy(apiUrl) {
  return `default-src 'none'; style-src 'unsafe-inline'; font-src data:; img-src data: ${apiUrl}/images/`;
}

/** Builds a whole page. The server has sanitised `bodyHtml`; the other texts are plain. */
export function buildRichTextDocument(content, { styles, apiUrl }) {
  const { coverUrl, eyebrow, title, callout, bodyHtml, footnote } = content;
  return `<!DOCTYPE html>
    <html>
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <meta http-equiv="Content-Security-Policy" content="${buildContentSecurityPolicy(apiUrl)}">
        <meta http-equiv="x-dns-prefetch-control" content="off">
        <style>${styles}</style>
      </head>
      <body>
        <header>
          ${coverUrl ? `<img alt="" src="${escapeHtml(coverUrl)}">` : ''}
          ${buildTextElement('p', eyebrow)}
          ${buildTextElement('h1', title)}
        </header>
        ${callout ? buildCallout(callout) : ''}
        <main dir="auto">${wrapTables(bodyHtml)}</main>
        ${buildTextElement('footer', footnote)}
      </body>
    </html>`;
}
