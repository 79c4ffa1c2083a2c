import { fireEvent, screen } from '@testing-library/react-native';

import { buildArticle, buildCategory, buildImageUrl } from '../../../dev/fixtures/knowledge';
import { buildPage } from '../../../dev/fixtures/pages';
import { buildErrorReply } from '../../../dev/testing/fakeBackend';
import { FILE_BASE64 } from '../../../dev/testing/fakeFileStore';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

async function renderArticle(article = buildArticle()) {
  const { services } = renderApp({
    url: `/knowledge/articles/${article.id}`,
    replies: { 'GET /articles/{id}': article },
  });
  return { linkOpener: services.linkOpener, htmlView: await screen.findByTestId('HtmlView') };
}

it('navigates from a category through its list to an article', async () => {
  const category = buildCategory();
  const article = buildArticle({ category });
  renderApp({
    url: '/knowledge',
    replies: {
      'GET /categories': buildPage([category]),
      'GET /categories/{id}/articles': buildPage([article]),
      'GET /articles/{id}': article,
    },
  });

  fireEvent.press(await screen.findByText('1 article'));
  fireEvent.press(await screen.findByText(article.title));

  expect((await screen.findByTestId('HtmlView')).props.html).toContain(article.bodyHtml);
});

it('escapes markup in the title', async () => {
  const { htmlView } = await renderArticle(buildArticle({ title: '<b>Tea & cake' }));

  expect(htmlView.props.html).toContain('<h1>&#60;b&#62;Tea &#38; cake</h1>');
});

it.each(['https://example.org', 'mailto:a@example.org', 'tel:+441234'])(
  'opens %s outside the app',
  async (url) => {
    const { htmlView, linkOpener } = await renderArticle();

    fireEvent(htmlView, 'pressLink', url);

    expect(linkOpener.openedUrls).toEqual([url]);
  },
);

it('ignores a link with another scheme', async () => {
  const { htmlView, linkOpener } = await renderArticle();

  fireEvent(htmlView, 'pressLink', 'file:///documents/notes.txt');

  expect(linkOpener.openedUrls).toEqual([]);
});

it('shows a message when no app handles a link', async () => {
  const { htmlView, linkOpener } = await renderArticle();
  jest.spyOn(linkOpener, 'openUrl').mockRejectedValue(new Error('No activity found'));

  fireEvent(htmlView, 'pressLink', 'tel:+441234');

  expect(await screen.findByText('No app on this phone can open that link.')).toBeOnTheScreen();
});

it('embeds the images of an earlier visit after an offline restart', async () => {
  const article = buildArticle({ bodyHtml: `<img alt="Weir" src="${buildImageUrl()}">` });
  const url = `/knowledge/articles/${article.id}`;
  const { services, unmount } = renderApp({ url, replies: { 'GET /articles/{id}': article } });
  await screen.findByTestId('HtmlView');
  await advanceTime(2000);
  unmount();
  services.networkMonitor.setConnected(false);

  renderApp({ url, services });

  const { html } = (await screen.findByTestId('HtmlView')).props;
  expect(html).toContain(`<img alt="Weir" src="data:image/jpeg;base64,${FILE_BASE64}">`);
});

describe('an article that must be confirmed', () => {
  const PUT_CONFIRMATION = 'PUT /articles/{id}/confirmation';
  const confirmation = { version: 2, dueOn: null, confirmedAt: null };
  const article = buildArticle({ confirmation });

  function renderPolicy(confirmationReply) {
    return renderApp({
      url: `/knowledge/articles/${article.id}`,
      replies: { 'GET /articles/{id}': article, [PUT_CONFIRMATION]: confirmationReply },
    });
  }

  it('sends the version that was read, and removes the button', async () => {
    const confirmedAt = new Date().toISOString();
    const { backend } = renderPolicy({
      ...article,
      confirmation: { ...confirmation, confirmedAt },
    });

    fireEvent.press(await screen.findByText('I’ve read this'));
    await advanceTime(100);

    expect(backend.listRequests(PUT_CONFIRMATION)[0].body).toEqual({ version: 2 });
    expect(screen.queryByText('I’ve read this')).toBeNull();
  });

  it('reloads after article_changed', async () => {
    const { backend } = renderPolicy(buildErrorReply(409, 'article_changed'));

    fireEvent.press(await screen.findByText('I’ve read this'));
    await advanceTime(100);

    expect(backend.listRequests('GET /articles/{id}')).toHaveLength(2);
  });
});
