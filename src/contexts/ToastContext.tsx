import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Toast, type ToastProps } from '../components/ui/Toast';
import { playSuccessHaptic } from '../services/device/haptics';
import { createRequiredContext } from './createRequiredContext';

const TOAST_DURATION_MS = 3500;

type ShowToast = (message: string, tone?: ToastProps['tone']) => void;

const [ToastContext, useToast] = createRequiredContext<ShowToast>('ToastContext');

export { useToast };

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ToastProps | null>(null);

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
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}
