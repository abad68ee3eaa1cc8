// Opens a phone number or a website in the app that handles it.
import { useServices } from '../context/ServicesContext';
import { useShowToast } from '../context/ToastContext';

export function useOpenUrl(): (url: string) => void {
  const { linking } = useServices();
  const showToast = useShowToast();

  return url => {
    linking
      .openUrl(url)
      .catch(() => showToast('No app on this phone can open that'));
  };
}
