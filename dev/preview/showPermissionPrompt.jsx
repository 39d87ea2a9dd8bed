import { createRoot } from 'react-dom/client';

import { SystemDialog } from './SystemDialog';

/** @returns {Promise<'granted' | 'denied'>} */
export async function showPermissionPrompt(resourceName) {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  const answer = await new Promise((resolve) => {
    root.render(
      <SystemDialog onClose={resolve}>
        <p>Allow Flarepath to use {resourceName}?</p>
        <menu>
          <button value="granted">Allow</button>
          <button value="denied">Don&apos;t allow</button>
        </menu>
      </SystemDialog>,
    );
  });
  root.unmount();
  container.remove();
  return answer || 'denied';
}
