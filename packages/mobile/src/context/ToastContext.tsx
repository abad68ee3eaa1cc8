// The current toast message. `Toast` draws it.
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { useRequiredContext } from './useRequiredContext';

const TOAST_DURATION_MS = 5000;

type ShowToast = (message: string) => void;

const ShowToastContext = createContext<ShowToast | null>(null);
const MessageContext = createContext<string | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  // An object, so that repeating a message restarts the timer.
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback((message: string) => setToast({ message }), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <MessageContext value={toast?.message ?? null}>{children}</MessageContext>
    </ShowToastContext>
  );
}

export function useShowToast(): ShowToast {
  return useRequiredContext(ShowToastContext, 'ToastProvider');
}

export function useToastMessage(): string | null {
  return useContext(MessageContext);
}
