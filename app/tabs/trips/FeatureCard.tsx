import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { RADII, SPACING, TEXT_SCALES } from '@/constants/theme';
import { FixedTheme, useAppTheme } from '@/context/theme';

interface FeatureCardProps {
  /** The line above the title. */
  status: string;
  time?: string;
  /** A route badge or an icon. */
  leading: ReactNode;
  title: string;
  detail: string;
  action: { label: string; icon: IconName; onPress(): void };
}

/** The dark card that holds the driver's next step. */
export function FeatureCard({ status, time, leading, title, detail, action }: FeatureCardProps) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.banner }]}>
      <View style={styles.row}>
        <AppText weight="semibold" color="onBannerAccent" maxScale={1} style={styles.fill}>
          {status}
        </AppText>
        {time !== undefined && (
          <AppText variant="title" color="onBanner" isNumeric>
            {time}
          </AppText>
        )}
      </View>
      <View style={styles.row}>
        {leading}
        <View style={styles.fill}>
          <AppText
            variant="title"
            color="onBanner"
            role="heading"
            numberOfLines={3}
            maxScale={TEXT_SCALES.large}
          >
            {title}
          </AppText>
          <AppText color="onBannerSecondary" maxScale={TEXT_SCALES.large}>
            {detail}
          </AppText>
        </View>
      </View>
      <FixedTheme name="night">
        <Button {...action} />
      </FixedTheme>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.gutter, borderRadius: RADII.large },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
});
