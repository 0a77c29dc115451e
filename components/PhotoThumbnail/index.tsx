import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/Icon';
import { PressTarget } from '@/components/PressTarget';
import { RADII, SPACING } from '@/constants/theme';
import { useAppTheme } from '@/context/theme';
import { usePhotoUri } from '@/hooks/usePhotoUri';

interface PhotoThumbnailProps {
  fileName: string;
  /** Names the photo for screen readers: "photo 2". */
  label: string;
  /** Without it, the photo cannot be removed. */
  onRemove?(): void;
  style?: StyleProp<ViewStyle>;
}

/** A square preview that opens the photo viewer. */
export function PhotoThumbnail({ fileName, label, onRemove, style }: PhotoThumbnailProps) {
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const uri = usePhotoUri(fileName);
  return (
    <View style={[styles.frame, { backgroundColor: colors.surface }, style]}>
      <PressTarget
        aria-label={`View ${label}`}
        onPress={() => navigation.navigate('PhotoViewer', { fileName })}
        style={styles.fill}
      >
        <Image source={uri} contentFit="cover" style={styles.fill} />
      </PressTarget>
      {onRemove && (
        <PressTarget
          aria-label={`Remove ${label}`}
          onPress={onRemove}
          hitSlop={SPACING.xs}
          style={styles.remove}
        >
          <View style={[styles.removeCircle, { backgroundColor: colors.background }]}>
            <Icon name="close" size={16} />
          </View>
        </PressTarget>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, borderRadius: RADII.card, overflow: 'hidden' },
  fill: { flex: 1 },
  // Small on purpose: a full-size target would cover the center, where a tap opens the photo.
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: SPACING.xs,
  },
  removeCircle: { padding: SPACING.xs, borderRadius: RADII.card },
});
