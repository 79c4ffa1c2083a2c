function escapeHtml(text) {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function buildTextElement(tagName, text) {
  return text ? `<${tagName}>${escapeHtml(text)}</${tagName}>` : '';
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
  const { coverUrl, eyebrow, title, bodyHtml, footnote } = content;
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
        <main dir="auto">${wrapTables(bodyHtml)}</main>
        ${buildTextElement('footer', footnote)}
      </body>
    </html>`;
}
