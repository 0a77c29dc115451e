import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Block } from '@/api/types';
import type { RootScreenProps } from '@/app/routes';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { LoadError } from '@/components/LoadError';
import { ScreenFrame } from '@/components/ScreenFrame';
import { Skeleton } from '@/components/Skeleton';
import { StatusChip } from '@/components/StatusChip';
import { TextField } from '@/components/TextField';
import { Tile } from '@/components/Tile';
import { presentSaveFailure } from '@/components/ToastLayer';
import { SPACING } from '@/constants/theme';
import { useAgency, useDriverServices } from '@/context/services';
import { useBlocks } from '@/hooks/useLists';
import { useNowMs } from '@/hooks/useNowMs';
import { useTypingLock } from '@/hooks/useTypingLock';
import { formatDay, MINUTE_MS } from '@/utils/time';

import { describeBlock, getBlockKey } from './blockText';

/** Every block of the day. The choice goes to the open shift, or else back to Start shift. */
export function BlockListScreen({ navigation }: RootScreenProps<'BlockList'>) {
  const { shift } = useDriverServices();
  const query = useBlocks();
  const isTypingLocked = useTypingLock();
  const [searchText, setSearchText] = useState('');
  const blocks = query.data?.filter(({ name }) =>
    name.toLowerCase().includes(searchText.trim().toLowerCase()),
  );

  async function chooseBlock(block: Block) {
    if (!shift.getShift()) navigation.popTo('StartShift', { chosenBlock: { ...block } });
    else if (await shift.changeBlock(block)) navigation.popTo('Tabs');
    else presentSaveFailure('The block did not change');
  }

  function renderPlaceholder() {
    if (query.isPending) return <Skeleton label="Loading blocks" heights={[67, 67, 67, 67]} />;
    if (!query.data)
      return <LoadError subject="blocks" onRetry={query.refetch} isRetrying={query.isFetching} />;
    return query.data.length === 0 ? (
      <EmptyState
        icon="calendar-blank-outline"
        title="No service today"
        detail="You can still drive a free run."
      />
    ) : (
      <EmptyState
        icon="magnify-close"
        title="No block matches"
        detail="Check the name on your run sheet."
      />
    );
  }

  return (
    <ScreenFrame title="All blocks" onBack={() => navigation.goBack()} isScrollable={false}>
      <TextField
        label={isTypingLocked ? 'Stop the bus to search' : 'Block or route'}
        isLabelInline
        leadingIcon="magnify"
        autoCorrect={false}
        editable={!isTypingLocked}
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <FlashList
        data={blocks}
        keyExtractor={getBlockKey}
        renderItem={({ item }) => <BlockRow block={item} onPress={() => chooseBlock(item)} />}
        ListEmptyComponent={renderPlaceholder()}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    </ScreenFrame>
  );
}

function BlockRow({ block, onPress }: { block: Block; onPress(): void }) {
  const { timezone } = useAgency();
  const nowMs = useNowMs(MINUTE_MS);
  const isFromYesterday =
    Date.parse(block.startsAt) < nowMs && formatDay(block.startsAt, nowMs, timezone) !== 'Today';
  return (
    <Tile onPress={onPress} style={styles.row}>
      <Icon name={block.kind === 'route' ? 'routes' : 'bus-clock'} />
      <View style={styles.rowText}>
        <AppText variant="subtitle">{block.name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {describeBlock(block, timezone)}
        </AppText>
      </View>
      {isFromYesterday && <StatusChip label="Yesterday" />}
      <Icon name="chevron-right" color="textSecondary" />
    </Tile>
  );
}

const styles = StyleSheet.create({
  search: { padding: SPACING.gutter, paddingBottom: SPACING.md },
  list: { paddingHorizontal: SPACING.gutter },
  row: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md, marginBottom: SPACING.md },
  rowText: { flex: 1 },
});
