import type {
  Dialog,
  DialogOptions,
  ProReason,
  Toast,
} from '../Stores/overlayStore';
import type {AppContext} from './appContext';

export function showToast({stores}: AppContext, toast: Toast): void {
  stores.overlays.setState({toast: {...toast}});
}

export function dismissToast({stores}: AppContext): void {
  stores.overlays.setState({toast: null});
}

/** Runs a call to the phone's share sheet, mail app or browser, and shows `message` if it rejects. */
export async function runWithFailureToast(
  context: AppContext,
  message: string,
  task: () => Promise<void>,
): Promise<void> {
  try {
    await task();
  } catch {
    showToast(context, {message, tone: 'warning'});
  }
}

/** Resolves to whether the user confirmed. */
export function showDialog(
  {stores}: AppContext,
  options: DialogOptions,
): Promise<boolean> {
  return new Promise(resolve => {
    const dialog: Dialog = {
      ...options,
      submitAnswer(isConfirmed) {
        stores.overlays.setState(({dialogs}) => ({
          dialogs: dialogs.filter(other => other !== dialog),
        }));
        resolve(isConfirmed);
      },
    };
    stores.overlays.setState(({dialogs}) => ({dialogs: [...dialogs, dialog]}));
  });
}

/** Opens the Pro screen, and resolves to whether the device has Pro when it closes. */
export function showProPrompt(
  {stores}: AppContext,
  reason: ProReason | null,
): Promise<boolean> {
  stores.overlays.getState().proPrompt?.submitAnswer(false);
  return new Promise(resolve => {
    stores.overlays.setState({
      proPrompt: {
        reason,
        submitAnswer(isPro) {
          stores.overlays.setState({proPrompt: null});
          resolve(isPro);
        },
      },
    });
  });
}

/** Opens a counter as soon as the navigator is ready. */
export function requestCounterScreen(
  {stores}: AppContext,
  counterId: string,
): void {
  stores.overlays.setState({requestedCounterId: counterId});
}
