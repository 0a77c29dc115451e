import { useBottomSheet } from '@gorhom/bottom-sheet';
import { useState } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ButtonGroup } from '@/components/ButtonGroup';
import { Sheet, type SheetProps } from '@/components/Sheet';

interface ConfirmationSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The caller closes the sheet. While a returned promise is pending, presses are ignored. */
  onConfirm(): unknown;
}

export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  ...sheetProps
}: ConfirmationSheetProps) {
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleConfirm() {
    setIsConfirming(true);
    try {
      await onConfirm();
    } finally {
      setIsConfirming(false);
    }
  }

  return (
    <Sheet {...sheetProps}>
      <AppText variant="bodyLarge" color="textSecondary">
        {message}
      </AppText>
      <ButtonGroup>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'gradient'}
          isLoading={isConfirming}
          onPress={handleConfirm}
        />
        <CancelButton label={cancelLabel} />
      </ButtonGroup>
    </Sheet>
  );
}

function CancelButton({ label }: { label: string }) {
  const { close } = useBottomSheet();
  return <Button label={label} variant="outlined" onPress={() => close()} />;
}
