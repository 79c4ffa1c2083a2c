/** Shows the PDF in the browser's own viewer. */
export function PdfView({ uri, label }) {
  return <iframe title={label} src={`${uri}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />;
}
