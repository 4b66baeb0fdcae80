import { createContext, useState, type ReactNode } from 'react';

import { Overlay } from '@/components/overlay/Overlay';
import { OverlayButtons } from '@/components/overlay/OverlayButtons';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useRequiredContext } from '@/services/useRequiredContext';

type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
};

type RequestConfirmation = (confirmation: Confirmation) => void;

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

/** Returns the function that asks before a destructive action. */
export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext, 'ConfirmationContext');
}

export function ConfirmationProvider({ children }: { children: ReactNode }): ReactNode {
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);

  function handleClose(): void {
    setConfirmation(null);
  }

  function handleConfirm(): void {
    handleClose();
    confirmation?.onConfirm();
  }

  return (
    <ConfirmationContext value={setConfirmation}>
      {children}
      {confirmation && (
        <Overlay
          variant="dialog"
          title={confirmation.title}
          illustration={<IconTile icon="trash" tone="danger" />}
          onClose={handleClose}
        >
          <Text color="muted">{confirmation.message}</Text>
          <OverlayButtons
            isDestructive
            cancelLabel={confirmation.cancelLabel}
            confirmLabel={confirmation.confirmLabel}
            onCancel={handleClose}
            onConfirm={handleConfirm}
          />
        </Overlay>
      )}
    </ConfirmationContext>
  );
}
