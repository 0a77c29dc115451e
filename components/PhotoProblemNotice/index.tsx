import { Notice } from '@/components/Notice';
import { usePlatform } from '@/context/services';
import type { PhotoProblem } from '@/hooks/usePhotoPicker';

export function PhotoProblemNotice({ problem }: { problem: PhotoProblem | null }) {
  const { systemLinks } = usePlatform();
  if (problem === 'failed') return <Notice title="Couldn’t add the photo" detail="Try again." />;
  if (problem !== 'camera_denied') return null;
  return (
    <Notice
      tone="warning"
      icon="camera-off-outline"
      title="Camera access is off"
      detail="You can still add photos from the gallery."
      action={{ label: 'Settings', onPress: () => void systemLinks.openAppSettings() }}
    />
  );
}
