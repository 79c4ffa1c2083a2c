// Health Connect's privacy link starts MainActivity with an action and no URL, which JavaScript
// cannot observe. This plugin rewrites that intent to a deep link to app/health-rationale.js.

const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

function buildMethods(scheme) {
  return `  override fun onNewIntent(intent: android.content.Intent) {
    rewriteHealthRationaleIntent(intent)
    super.onNewIntent(intent)
  }

  private fun rewriteHealthRationaleIntent(intent: android.content.Intent?) {
    val rationaleActions = setOf(
      "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE",
      "android.intent.action.VIEW_PERMISSION_USAGE"
    )
    if (intent == null || intent.action.orEmpty() !in rationaleActions) return
    intent.action = android.content.Intent.ACTION_VIEW
    intent.data = android.net.Uri.parse("${scheme}://health-rationale")
  }`;
}

/** Inserts `code` before the line that matches `anchor`, replacing an earlier block with `tag`. */
function insertBlock(source, tag, anchor, code) {
  const options = { src: source, newSrc: code, tag, anchor, offset: 0, comment: '//' };
  return CodeGenerator.mergeContents(options).contents;
}

module.exports = function withHealthRationale(config) {
  return withMainActivity(config, (modConfig) => {
    const activity = modConfig.modResults;
    activity.contents = insertBlock(
      activity.contents,
      'health-rationale-methods',
      /override fun onCreate\(/,
      buildMethods(config.scheme),
    );
    activity.contents = insertBlock(
      activity.contents,
      'health-rationale-launch',
      /super\.onCreate\(/,
      '    rewriteHealthRationaleIntent(intent)',
    );
    return modConfig;
  });
};
