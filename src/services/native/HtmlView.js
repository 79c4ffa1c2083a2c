export function HtmlView() {
  return null;
}
