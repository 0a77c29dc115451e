import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoThumbnail } from '@/components/PhotoThumbnail';
import { SPACING } from '@/constants/theme';
import type { Photo } from '@/database/documents';

interface PhotoGridProps {
  photos: Photo[];
  onRemove?(photo: Photo): void;
  /** Tiles that follow the photos. */
  children?: ReactNode;
}

export function PhotoGrid({ photos, onRemove, children }: PhotoGridProps) {
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.id} style={styles.cell}>
          <PhotoThumbnail
            fileName={photo.fileName}
            label={`photo ${index + 1}`}
            onRemove={onRemove && (() => onRemove(photo))}
          />
        </View>
      ))}
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '25%', maxWidth: 104, padding: SPACING.xs },
});
