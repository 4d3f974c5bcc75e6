import {createElement} from '../createElement';

/** Shows a sheet with a button per entry of `labels`. Resolves to the pressed entry's key, or null. */
export function showSystemDialog<Choice extends string>(
  title: string,
  message: string,
  labels: Record<Choice, string>,
): Promise<Choice | null> {
  const buttons = Object.entries<string>(labels).map(([value, label]) =>
    createElement('button', {value}, label),
  );
  const dialog = createElement(
    'dialog',
    {className: 'system-dialog'},
    createElement(
      'form',
      {method: 'dialog'},
      createElement('h2', {}, title),
      createElement('p', {}, message),
      ...buttons,
    ),
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise(resolve =>
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve((dialog.returnValue as Choice) || null);
    }),
  );
}
