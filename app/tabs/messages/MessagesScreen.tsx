import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { Fragment, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { ScreenFrame } from '@/components/ScreenFrame';
import { SPACING } from '@/constants/theme';
import { useAgency, useDriverServices } from '@/context/services';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { formatDay } from '@/utils/time';

import { MessageBubble } from './MessageBubble';
import { MessageComposer } from './MessageComposer';

export function MessagesScreen() {
  const { messages, scope } = useDriverServices();
  const { timezone } = useAgency();
  const navigation = useNavigation();
  const isTab = useRoute().name === 'Messages';
  const { isShort } = useWindowLayout();
  const isFocused = useIsFocused();
  const thread = useStore(messages.store, (state) => state.thread);
  const unreadCount = useStore(messages.store, (state) => state.unreadCount);
  const scrollRef = useRef<ScrollView>(null);
  const days = thread.map(({ sentAt }) => formatDay(sentAt, scope.getNowMs(), timezone));
  const showNewest = () => scrollRef.current?.scrollToEnd({ animated: false });

  useEffect(() => {
    if (isFocused && unreadCount > 0) void messages.markAllRead();
  }, [isFocused, unreadCount, messages]);

  return (
    <ScreenFrame
      title="Dispatch"
      onBack={isTab ? undefined : navigation.goBack}
      isScrollable={false}
      contentStyle={isShort && styles.sideBySide}
      footer={!isShort && <MessageComposer />}
    >
      <ScrollView
        ref={scrollRef}
        onContentSizeChange={showNewest}
        onLayout={showNewest}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.thread, thread.length === 0 && styles.empty]}
      >
        {thread.length === 0 && (
          <EmptyState
            icon="message-text-outline"
            title="No messages yet"
            detail="Tap a quick reply or write to dispatch."
          />
        )}
        {thread.map((message, index) => (
          <Fragment key={message.id}>
            {days[index] !== days[index - 1] && (
              <AppText variant="label" color="textSecondary" align="center">
                {days[index]}
              </AppText>
            )}
            <MessageBubble message={message} timeZone={timezone} />
          </Fragment>
        ))}
      </ScrollView>
      {isShort && (
        <View style={styles.sideComposer}>
          <MessageComposer />
        </View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  thread: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.md, padding: SPACING.gutter },
  sideBySide: { maxWidth: '100%', flexDirection: 'row' },
  sideComposer: { width: 380, justifyContent: 'flex-end', gap: SPACING.sm, padding: SPACING.md },
  empty: { justifyContent: 'center' },
});
