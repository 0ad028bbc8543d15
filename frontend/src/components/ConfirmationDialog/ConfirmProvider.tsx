import {
  createContext,
  useCallback,
  useContext,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ConfirmationDialog, type ConfirmOptions } from './ConfirmationDialog';

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

interface ConfirmProviderProps {
  /** Withholds an unanswered dialog, which would show above any other view. */
  isHidden?: boolean;
  children: ReactNode;
}

export function ConfirmProvider({
  isHidden = false,
  children,
}: ConfirmProviderProps): ReactElement {
  const [options, setOptions] = useState<ConfirmOptions | null>(null);
  const resolveRef = useRef<((isConfirmed: boolean) => void) | null>(null);

  const confirm = useCallback<Confirm>((nextOptions) => {
    // A newer request cancels an unanswered one.
    resolveRef.current?.(false);
    setOptions(nextOptions);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }, []);

  function handleAnswer(isConfirmed: boolean): void {
    setOptions(null);
    resolveRef.current?.(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {options && !isHidden && (
        <ConfirmationDialog {...options} onAnswer={handleAnswer} />
      )}
    </ConfirmContext>
  );
}

/** Returns a function that shows a dialog and resolves to true when the user confirms. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm)
    throw new Error('useConfirm must be called inside OverlayProvider');
  return confirm;
}
