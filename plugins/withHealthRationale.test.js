/** @jest-environment node */

const withHealthRationale = require('./withHealthRationale');

const MAIN_ACTIVITY = `class MainActivity : ReactActivity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(null)
  }
}`;

async function applyPlugin(contents) {
  const { mods } = withHealthRationale({ scheme: 'riverside' });
  const result = await mods.android.mainActivity({
    mods,
    modRequest: {},
    modResults: { contents },
  });
  return result.modResults.contents;
}

it('links to the rationale route with the configured scheme', async () => {
  expect(await applyPlugin(MAIN_ACTIVITY)).toContain('"riverside://health-rationale"');
});

it.each(['onCreate', 'onNewIntent'])('rewrites the intent before super.%s', async (methodName) => {
  const code = (await applyPlugin(MAIN_ACTIVITY)).replace(/^\/\/.*|\s/gm, '');

  expect(code).toContain(`rewriteHealthRationaleIntent(intent)super.${methodName}(`);
});

it('is idempotent', async () => {
  const contents = await applyPlugin(MAIN_ACTIVITY);

  expect(await applyPlugin(contents)).toBe(contents);
});

it('rejects a MainActivity without onCreate', async () => {
  await expect(applyPlugin('class MainActivity')).rejects.toThrow('Failed to match');
});
