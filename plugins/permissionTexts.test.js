import appConfig from '../app.config';

it('gives iOS each language’s permission texts with the app’s name', () => {
  expect(appConfig.locales.de.ios.NSCameraUsageDescription).toBe(
    'Foyer nutzt die Kamera, wenn du einem Formular ein Foto hinzufügst.',
  );
});
