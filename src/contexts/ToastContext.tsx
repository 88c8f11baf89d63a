import { createContext, type ReactNode, useCallback, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { playSuccessHaptic } from '../services/device/haptics';
import { createRequiredContext } from './createRequiredContext';

const TOAST_DURATION_MS = 3500;

interface ToastContent {
  message: string;
  tone: 'success' | 'danger';
}

type ShowToast = (message: string, tone?: ToastContent['tone']) => void;

const [ToastContext, useToast] = createRequiredContext<ShowToast>('ToastContext');
const CurrentToastContext = createContext<ToastContent | null>(null);

export { useToast };

export function useCurrentToast(): ToastContent | null {
  return useContext(CurrentToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ToastContent | null>(null);

  const showToast = useCallback<ShowToast>((message, tone = 'success') => {
    setToast({ message, tone });
    AccessibilityInfo.announceForAccessibility(message);
    if (tone === 'success') playSuccessHaptic();
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastContext>
  );
}
