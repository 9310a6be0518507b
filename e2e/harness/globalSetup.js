const { obtainPreview } = require('../../dev/preview/server/builtPreview');

module.exports = async function servePreview() {
  globalThis.preview = await obtainPreview();
  process.env.PREVIEW_URL = globalThis.preview.url;
};
