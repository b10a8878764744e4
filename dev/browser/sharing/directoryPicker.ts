import type {SyncDirectory} from '../../../src/sync/services';

const FORM_HTML = `
  <label>
    Directory in .cache/sync
    <input name="directory" value="Team claims" required pattern="[^.\\/\\\\][^\\/\\\\]*">
  </label>
  <button value="select">Select</button>
  <button formnovalidate>Cancel</button>`;

/** Stands in for the system's directory picker. */
export function pickSyncDirectory(): Promise<SyncDirectory | null> {
  const form = Object.assign(document.createElement('form'), {
    method: 'dialog',
    innerHTML: FORM_HTML,
  });
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.append(form);
  dialog.showModal();

  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      const name: string = form.directory.value;
      dialog.remove();
      resolve(
        dialog.returnValue === 'select'
          ? {handle: name, displayName: name}
          : null,
      );
    });
  });
}
