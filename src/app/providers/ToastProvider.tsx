import {
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import {
  type ShownToast,
  ShowToastContext,
  type Toast,
  ToastsContext,
} from '../../shared/ui/hooks/useToast';

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toasts, setToasts] = useState<ShownToast[]>([]);
  const [timers] = useState(() => new Set<ReturnType<typeof setTimeout>>());
  const shownCount = useRef(0);

  const show = useCallback(
    (toast: Toast) => {
      const key = ++shownCount.current;
      const dismiss = () => {
        clearTimeout(timer);
        timers.delete(timer);
        setToasts(shown => shown.filter(other => other.key !== key));
      };
      const timer = setTimeout(
        dismiss,
        (toast.seconds ?? (toast.isError ? 6 : 3)) * 1000,
      );
      timers.add(timer);
      // An offer such as Undo keeps its full time; a plain message gives way.
      setToasts(shown => [
        ...shown.filter(other => other.action && !toast.endsOffers),
        { ...toast, key, dismiss },
      ]);

      const spoken = [
        toast.text,
        toast.isIncomplete && 'Incomplete',
        toast.action && `${toast.action.label} is available`,
      ];
      AccessibilityInfo.announceForAccessibility(
        spoken.filter(Boolean).join('. '),
      );
    },
    [timers],
  );

  useEffect(() => () => timers.forEach(clearTimeout), [timers]);

  return (
    <ShowToastContext value={show}>
      <ToastsContext value={toasts}>{children}</ToastsContext>
    </ShowToastContext>
  );
}
