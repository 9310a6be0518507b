// The script of the /share page. The build bundles it as static/share.js.
import { Api } from './Api';
import { obstacleToSharing } from './capture';
import { chosenConversationId, onSubmit, page, showStep } from './view';
import { Visit } from './Visit';

function start(baseUrl: string): void {
  let visit: Visit | null = null;

  onSubmit(page.signingIn, page.signIn, async () => {
    const credentials = { username: page.username.value, password: page.password.value };
    visit = new Visit(await Api.signIn(baseUrl, credentials));
    page.password.value = '';
  });
  onSubmit(page.choosing, page.start, async () => {
    const conversationId = chosenConversationId();
    if (conversationId) await visit?.startSharing(conversationId);
  });
  page.stop.onclick = () => visit?.stopSharing();
  page.signOut.onclick = () => visit?.end();
  window.onpagehide = () => visit?.end();
  showStep(page.signingIn);
}

const obstacle = obstacleToSharing();
if (obstacle) page.notice.textContent = obstacle;
else start(location.origin + (page.script.dataset.basePath ?? ''));
