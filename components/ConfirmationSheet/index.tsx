import { useBottomSheet } from '@gorhom/bottom-sheet';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ButtonGroup } from '@/components/ButtonGroup';
import { Sheet, type SheetProps } from '@/components/Sheet';

interface ConfirmationSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** The caller closes the sheet. */
  onConfirm(): void;
}

export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading,
  onConfirm,
  ...sheetProps
}: ConfirmationSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <AppText variant="bodyLarge" color="textSecondary">
        {message}
      </AppText>
      <ButtonGroup>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'gradient'}
          isLoading={isLoading}
          onPress={() => onConfirm()}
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
