import { useFontFaceStyle } from '@/services/fontFaces';
import { Asset } from 'expo-asset';

export async function loadFontUrl(fontModule) {
  const blob = await (await window.fetch(Asset.fromModule(fontModule).uri)).blob();
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.readAsDataURL(blob);
  });
}

/** Shows `html` in a frame whose sandbox runs no scripts. */
export function HtmlView({ html, fonts, label, backgroundColor, onPressLink }) {
  const fontFaceStyle = useFontFaceStyle(fonts);
  if (fontFaceStyle === null) return null;

  function handleClick(event) {
    const link = event.target.closest('a[href]');
    if (!link) return;
    event.preventDefault();
    onPressLink(link.href);
  }

  return (
    <iframe
      title={label}
      sandbox="allow-same-origin"
      srcDoc={html.replace('</head>', `${fontFaceStyle}</head>`)}
      style={{ flex: 1, border: 0, backgroundColor }}
      onLoad={({ target }) => target.contentDocument?.addEventListener('click', handleClick)}
    />
  );
}
