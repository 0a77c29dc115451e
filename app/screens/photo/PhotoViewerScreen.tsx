import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import type { RootScreenProps } from '@/app/routes';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useAppTheme } from '@/context/theme';
import { usePhotoUri } from '@/hooks/usePhotoUri';

export function PhotoViewerScreen({ navigation, route }: RootScreenProps<'PhotoViewer'>) {
  const { colors } = useAppTheme();
  const uri = usePhotoUri(route.params.fileName);
  return (
    <ScreenFrame
      title="Photo"
      onBack={navigation.goBack}
      isScrollable={false}
      contentStyle={[styles.content, { backgroundColor: colors.scrim }]}
    >
      <Image source={uri} contentFit="contain" alt="Attached photo" style={styles.photo} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: '100%' },
  photo: { flex: 1 },
});
