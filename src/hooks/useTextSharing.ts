import { showToast } from '../redux/toast/toastSlice';
import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

/** Copies or shares a text, and shows one of `messages` as a toast. */
export function useTextSharing(messages: { copied: string; shareFailed: string }) {
  const dispatch = useAppDispatch();
  const { sharing, crashReporter } = useServices();

  function copyText(text: string) {
    sharing.copyText(text);
    dispatch(showToast({ message: messages.copied }));
  }

  async function shareText(text: string) {
    try {
      await sharing.shareText(text);
    } catch (error) {
      crashReporter.reportError(error);
      dispatch(showToast({ message: messages.shareFailed }));
    }
  }

  return { copyText, shareText };
}
