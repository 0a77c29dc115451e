import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { PressTarget } from '@/components/PressTarget';
import { TextField } from '@/components/TextField';
import { TypingLockNotice } from '@/components/TypingLockNotice';
import { RADII, SPACING, TARGET_SIZES, TEXT_SCALES } from '@/constants/theme';
import { useDriverServices } from '@/context/services';
import { useAppTheme } from '@/context/theme';
import { useTypingLock } from '@/hooks/useTypingLock';
import { MAX_MESSAGE_LENGTH } from '@/services/messages/messages';

const CANNED_REPLIES = ['Running late', 'Detour', 'Mechanical issue'];
const COUNTER_MIN_LENGTH = 400;
/** A low estimate of the characters on a line, so that the field grows early rather than late. */
const LINE_LENGTH = 22;
const MAX_LINE_COUNT = 4;
const DOUBLE_TAP_MS = 800;

function estimateLineCount(text: string): number {
  const lineCount = text
    .split('\n')
    .reduce((sum, paragraph) => sum + 1 + Math.floor(paragraph.length / LINE_LENGTH), 0);
  return Math.min(MAX_LINE_COUNT, lineCount);
}

export function MessageComposer() {
  const { messages } = useDriverServices();
  const { colors, textScale } = useAppTheme();
  const isTypingLocked = useTypingLock();
  const draftText = useStore(messages.store, (state) => state.draftText);
  const lastReplyRef = useRef({ reply: '', timeStamp: 0 });

  function sendReply(reply: string, timeStamp: number) {
    const last = lastReplyRef.current;
    lastReplyRef.current = { reply, timeStamp };
    const isDoubleTap = reply === last.reply && timeStamp - last.timeStamp < DOUBLE_TAP_MS;
    if (!isDoubleTap) void messages.sendMessage(reply);
  }

  async function sendDraft() {
    const text = messages.store.getState().draftText;
    messages.setDraftText('');
    if (!(await messages.sendMessage(text))) messages.setDraftText(text);
  }

  const isCounterShown = draftText.length >= COUNTER_MIN_LENGTH;
  return (
    <>
      <View style={styles.row}>
        {CANNED_REPLIES.map((reply) => (
          <PressTarget
            key={reply}
            onPress={({ timeStamp }) => sendReply(reply, timeStamp)}
            style={[
              styles.reply,
              textScale > 1 && styles.equalReply,
              { borderColor: colors.primary },
            ]}
          >
            <AppText variant="label" align="center" maxScale={TEXT_SCALES.large}>
              {reply}
            </AppText>
          </PressTarget>
        ))}
      </View>
      {isTypingLocked ? (
        <TypingLockNotice />
      ) : (
        <View style={styles.row}>
          <TextField
            label="Message dispatch"
            isLabelInline
            multiline
            numberOfLines={estimateLineCount(draftText)}
            value={draftText}
            onChangeText={messages.setDraftText}
            maxLength={MAX_MESSAGE_LENGTH}
            hintText={isCounterShown ? `${draftText.length} / ${MAX_MESSAGE_LENGTH}` : undefined}
            style={styles.field}
            contentStyle={styles.inputContent}
          />
          <IconButton
            icon="send"
            label="Send"
            variant="gradient"
            size={TARGET_SIZES.button}
            isDisabled={draftText.trim() === ''}
            onPress={() => void sendDraft()}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  reply: {
    flexGrow: 1,
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderWidth: 1.5,
    borderRadius: RADII.card,
  },
  equalReply: { flexBasis: 0, paddingHorizontal: SPACING.xs },
  field: { flex: 1 },
  inputContent: { paddingTop: SPACING.gutter, paddingBottom: SPACING.gutter },
});
