import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { RADII, SPACING } from '@/constants/theme';
import { useAppTheme } from '@/context/theme';
import type { ThreadMessage } from '@/services/messages/messages';
import { formatTime } from '@/utils/time';

const APPEARANCES = {
  incoming: { fill: 'surface', text: 'text', status: null, icon: null },
  queued: {
    fill: 'primaryContainer',
    text: 'text',
    status: 'Waiting to send',
    icon: 'clock-outline',
  },
  sent: { fill: 'primary', text: 'onPrimary', status: 'Sent', icon: 'check' },
  read: { fill: 'primary', text: 'onPrimary', status: 'Read', icon: 'check-all' },
} as const;

interface MessageBubbleProps {
  message: ThreadMessage;
  timeZone: string;
}

export function MessageBubble({ message, timeZone }: MessageBubbleProps) {
  const { colors } = useAppTheme();
  const isOutgoing = message.direction === 'to_dispatch';
  const { fill, text, status, icon } = APPEARANCES[isOutgoing ? message.state : 'incoming'];
  const time = message.state === 'queued' ? null : formatTime(message.sentAt, timeZone);
  return (
    <View accessible style={[styles.message, isOutgoing && styles.outgoing]}>
      <View
        style={[
          styles.bubble,
          isOutgoing ? styles.outgoingTail : styles.incomingTail,
          { backgroundColor: colors[fill] },
        ]}
      >
        <AppText variant="bodyLarge" color={text}>
          {message.body}
        </AppText>
      </View>
      <View style={styles.status}>
        <AppText variant="caption" color="textSecondary" isNumeric>
          {[time, status].filter(Boolean).join(' · ')}
        </AppText>
        {icon && (
          <Icon name={icon} size={16} color={status === 'Read' ? 'primary' : 'textSecondary'} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { maxWidth: '82%', alignSelf: 'flex-start', alignItems: 'flex-start', gap: SPACING.xs },
  outgoing: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.large,
  },
  incomingTail: { borderBottomLeftRadius: SPACING.xs },
  outgoingTail: { borderBottomRightRadius: SPACING.xs },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
});
