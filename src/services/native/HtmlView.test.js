import { fireEvent, render, screen } from '@testing-library/react-native';
import { Asset } from 'expo-asset';

import { HtmlView, loadFontUrl } from './HtmlView';
import { createFontFaceCache } from '../fontFaces';
import { ServicesContext } from '../ServicesContext';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: jest.fn(() => ({ downloadAsync: async () => ({ localUri: 'font.ttf' }) })) },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ base64: async () => 'Rk9OVA==' })),
}));

async function renderWebViewProps(onPressLink) {
  const fonts = [{ family: 'Manrope', weight: 500, source: 1 }];
  render(
    <ServicesContext value={{ fontFaceCache: createFontFaceCache(loadFontUrl) }}>
      <HtmlView html="<head></head>" fonts={fonts} label="Post" onPressLink={onPressLink} />
    </ServicesContext>,
  );
  return (await screen.findByLabelText('Post')).props;
}

it('turns scripts off', async () => {
  expect((await renderWebViewProps()).javaScriptEnabled).toBe(false);
});

it('embeds the fonts as data URLs', async () => {
  expect((await renderWebViewProps()).source.html).toContain('url(data:font/ttf;base64,Rk9OVA==)');
});

it('shows the document when a font fails to load', async () => {
  Asset.fromModule.mockReturnValueOnce({ downloadAsync: () => Promise.reject(new Error()) });

  expect((await renderWebViewProps()).source.html).toBe('<head></head>');
});

it('allows the load of its own document', async () => {
  const { onShouldStartLoadWithRequest } = await renderWebViewProps();

  expect(onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
});

it('reports a link instead of navigating', async () => {
  const onPressLink = jest.fn();
  const { onShouldStartLoadWithRequest } = await renderWebViewProps(onPressLink);

  expect(onShouldStartLoadWithRequest({ url: 'https://example.org/' })).toBe(false);
  expect(onPressLink).toHaveBeenCalledWith('https://example.org/');
});

it.each([
  ['https://example.org/', true],
  ['mailto:club@example.org', true],
  ['about:blank', false],
  ['data:text/html;charset=utf-8;base64,', false],
])('when %s starts to load, remounting is %s', async (url, expectedIsRemounted) => {
  await renderWebViewProps();
  const webView = screen.getByLabelText('Post');

  fireEvent(webView, 'loadStart', { nativeEvent: { url } });

  expect(screen.getByLabelText('Post') !== webView).toBe(expectedIsRemounted);
});
