import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildFileItem, buildFolder, buildFolderPage } from '../../../dev/fixtures/files';
import { buildPage } from '../../../dev/fixtures/pages';
import { buildErrorReply } from '../../../dev/testing/fakeBackend';
import { renderApp } from '../../../dev/testing/renderApp';

function renderFileList(file = buildFileItem()) {
  const app = renderApp({
    url: '/files',
    replies: {
      'GET /files': buildFolderPage([file]),
      'GET /files/{id}': file,
      'POST /files/lookup': buildPage([file]),
    },
  });
  return { ...app, file, fileStore: app.services.fileStore };
}

async function renderOpenedFile(file) {
  const app = renderFileList(file);
  fireEvent.press(await screen.findByText(app.file.name));
  await screen.findByLabelText('Share');
  return app;
}

it('shows a PDF from its local copy', async () => {
  await renderOpenedFile();

  expect(screen.getByTestId('PdfView').props.uri).toMatch(/^file:.*\/Safety plan\.pdf$/);
});

it('opens one screen after a double tap on a row', async () => {
  const { file } = renderFileList();
  const row = await screen.findByText(file.name);
  act(() => {
    fireEvent.press(row);
    fireEvent.press(row);
  });
  await screen.findByLabelText('Share');

  act(() => router.back());

  expect(screen.queryByLabelText('Share')).toBeNull();
});

it('shows an image inside the app', async () => {
  await renderOpenedFile(buildFileItem({ name: 'Poster.jpg', mimeType: 'image/jpeg' }));

  expect(screen.getByLabelText('Poster.jpg')).toBeOnTheScreen();
});

it.each([
  ['Open or share', 'openedFiles'],
  ['Share', 'sharedFiles'],
])('hands a file that has no preview to another app on %s', async (name, listName) => {
  const mimeType = 'image/svg+xml';
  const { fileStore } = await renderOpenedFile(buildFileItem({ name: 'Logo.svg', mimeType }));

  fireEvent.press(screen.getByRole('button', { name }));

  await waitFor(() => expect(fileStore[listName]).toMatchObject([{ mimeType }]));
});

it('offers sharing when the PDF view cannot read the file', async () => {
  await renderOpenedFile();

  fireEvent(screen.getByTestId('PdfView'), 'error');

  expect(screen.getByText('Open or share')).toBeOnTheScreen();
});

it('shows the progress of a download', async () => {
  const { file, fileStore } = renderFileList();
  fileStore.setDownloadHandler(({ onProgress }) => new Promise(() => onProgress(0.4)));

  fireEvent.press(await screen.findByText(file.name));

  expect(await screen.findByLabelText('Downloading')).toHaveAccessibilityValue({ now: 40 });
});

it('opens the file on Retry after a failed download', async () => {
  const { file, fileStore } = renderFileList();
  fileStore.setDownloadHandler(
    jest.fn(() => file.sizeBytes).mockRejectedValueOnce(new Error('Connection reset')),
  );
  fireEvent.press(await screen.findByText(file.name));

  fireEvent.press(await screen.findByText('Retry'));

  expect(await screen.findByTestId('PdfView')).toBeOnTheScreen();
});

it('opens a cached file offline after a restart', async () => {
  const { file, services, unmount } = await renderOpenedFile();
  unmount();
  services.networkMonitor.setConnected(false);

  renderApp({ url: `/files/${file.id}`, services });

  expect(await screen.findByTestId('PdfView')).toBeOnTheScreen();
});

it.each(['file', 'all'])('deletes a withdrawn file after an update of type %p', async (type) => {
  const { backend, fileStore, session } = await renderOpenedFile();
  backend.setReply('POST /files/lookup', buildPage([]));
  const [{ tenantId }] = session.listMemberships();

  act(() => session.updates.emit({ tenantId, type, id: null }));

  await waitFor(() => expect(fileStore.fileSizes.size).toBe(0));
});

it('deletes a cached file whose details answer 404', async () => {
  const { backend, file, fileStore } = await renderOpenedFile();
  backend.setReply('GET /files/{id}', buildErrorReply(404, 'not_found'));
  act(() => router.back());

  fireEvent.press(screen.getByText(file.name));

  await screen.findByText('No longer available.');
  await waitFor(() => expect(fileStore.fileSizes.size).toBe(0));
});

it('clears the cache from Settings', async () => {
  const { fileStore } = await renderOpenedFile();
  act(() => router.push('/settings/offline-files'));
  await screen.findByText('1 KB of 200 MB used');

  fireEvent.press(screen.getByText('Clear offline files'));
  fireEvent.press(await screen.findByText('Clear'));

  await screen.findByText('No offline files');
  expect(fileStore.fileSizes.size).toBe(0);
});

it('opens an ancestor from the breadcrumb of a linked folder', async () => {
  const path = [buildFolder('Racing'), buildFolder('Regatta')];
  const getFolderPage = ({ query }) =>
    buildFolderPage([], { path: query.folderId === path[1].id ? path : [path[0]] });
  renderApp({ url: `/files/folders/${path[1].id}`, replies: { 'GET /files': getFolderPage } });

  fireEvent.press(await screen.findByRole('link', { name: 'Racing' }));

  expect(await screen.findByRole('heading', { name: 'Racing' })).toBeOnTheScreen();
});
