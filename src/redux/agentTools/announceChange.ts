import { i18n } from '../../i18n/i18n';
import { showToast } from '../toast/toastSlice';

/** Shows a toast that names an agent's change, with Undo if `undoChange` is given. */
export function announceChange(message: string, undoChange?: () => void) {
  return showToast({ message, action: undoChange && { label: i18n.t('general.undo'), onPress: undoChange } });
}
