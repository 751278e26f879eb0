import { previewServices } from '../services/previewServices';

/** Delivers `text` as another app does. Like the system, it shows the window first. */
export function sendLink(text: string): void {
  const { links, window: appWindow } = previewServices;
  const wasVisible = appWindow.getState().isVisible;
  appWindow.setState({ isVisible: true });
  links.receive(text, { wasVisible });
}
