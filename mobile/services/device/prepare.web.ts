import { InteractionManager } from 'react-native';
import { config } from 'zod';

// zod would otherwise try `new Function`, which the page's content security policy forbids.
config({ jitless: true });

// Lists draw their further rows in an idle callback, which Chromium can withhold for good. With a deadline they use a timer.
InteractionManager.setDeadline(10);

// A second link, opened in a tab that shows the first, changes only the fragment. Navigation would take that for the
// old screen and join the two tokens, so the page starts afresh. Navigation's own history entries all have a state.
window.addEventListener('popstate', (event) => {
  if (event.state !== null) return;
  event.stopImmediatePropagation();
  window.location.reload();
});

// The browser would leave the app to show a file that is dropped where nothing takes it.
function refuseStrayFile(event: DragEvent): void {
  if (event.defaultPrevented || !event.dataTransfer?.types.includes('Files')) return;
  event.preventDefault();
  event.dataTransfer.dropEffect = 'none';
}
window.addEventListener('dragover', refuseStrayFile);
window.addEventListener('drop', refuseStrayFile);
