import { useState, type ComponentProps } from 'react';

import { Button } from '@/components/Button';
import { usePlatform } from '@/context/services';

type CallDispatchButtonProps = Pick<ComponentProps<typeof Button>, 'variant' | 'style'> & {
  phoneNumber: string;
};

/** Opens the dialer. On a tablet that has none, it shows the number to call from another phone. */
export function CallDispatchButton({ phoneNumber, ...buttonProps }: CallDispatchButtonProps) {
  const { systemLinks } = usePlatform();
  const [hasDialFailed, setHasDialFailed] = useState(false);
  return (
    <Button
      {...buttonProps}
      icon={hasDialFailed ? 'phone-off' : 'phone'}
      label={hasDialFailed ? `Use a phone: ${phoneNumber}` : 'Call dispatch'}
      onPress={() => systemLinks.dialPhone(phoneNumber).catch(() => setHasDialFailed(true))}
    />
  );
}
