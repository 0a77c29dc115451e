import './panel.css';

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { MutationCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useState, type CSSProperties } from 'react';

import { Logo } from '@/components/Logo';
import { COLORS } from '@/constants/theme';

import { DEVICE_MODELS, type DeviceModelName } from '../device/deviceModels';
import { readPreviewConfig } from '../previewConfig';
import { BusCard } from './BusCard';
import { DeviceCard } from './DeviceCard';
import { DeviceFrame, type PreviewDevice } from './DeviceFrame';
import { DispatchColumn } from './dispatch/DispatchColumn';
import { LoginsCard } from './LoginsCard';
import { OutputsCard } from './OutputsCard';
import { ActionButton, SegmentedControl } from './parts';
import { StandInColumn } from './StandInColumn';

const COLOR_VARIABLES = Object.fromEntries(
  Object.entries(COLORS.day).map(([name, color]) => [`--${name}`, color]),
) as CSSProperties;

const MODEL_LABELS = Object.fromEntries(
  Object.entries(DEVICE_MODELS).map(([name, { label }]) => [name, label]),
) as Record<DeviceModelName, string>;

/** The app in a device frame, beside the controls for the bus, the device and dispatch. */
export function PreviewPage() {
  useFonts({ Inter_400Regular, Inter_600SemiBold });
  const [config] = useState(readPreviewConfig);
  const [modelName, setModelName] = useState<DeviceModelName>('phone');
  const [device, setDevice] = useState<PreviewDevice | null>(null);
  const [errorText, setErrorText] = useState<string | null>(null);
  const [queryClient] = useState(() => {
    const mutationCache = new MutationCache({
      onMutate: () => setErrorText(null),
      onError: (error) => setErrorText(error.message),
      onSettled: (): void => void client.invalidateQueries(),
    });
    const client = new QueryClient({ mutationCache });
    return client;
  });
  const model = DEVICE_MODELS[modelName];

  return (
    <QueryClientProvider client={queryClient}>
      <div className="preview" style={COLOR_VARIABLES} data-wide={model.width > model.height}>
        <header>
          <Logo size={32} />
          <h1>Runcard preview</h1>
          <span className="secondary fill">{config.agency.name}</span>
          <SegmentedControl<DeviceModelName>
            label="Device"
            isLabelHidden
            options={MODEL_LABELS}
            value={modelName}
            onChange={setModelName}
          />
        </header>
        <DeviceFrame model={model} onDeviceReady={setDevice} />
        <div className="panel">
          <div className="column">
            <LoginsCard logins={config.driverLogins} />
            {device && (
              <>
                <BusCard device={device} timezone={config.agency.timezone} />
                <DeviceCard device={device} />
                <OutputsCard device={device} timezone={config.agency.timezone} />
              </>
            )}
          </div>
          {config.serverKind === 'real' ? (
            <DispatchColumn config={config} />
          ) : (
            <StandInColumn serverUrl={config.serverUrl} />
          )}
        </div>
        {errorText && (
          <div className="error-toast row" role="alert">
            {errorText}
            <ActionButton label="Dismiss" onPress={() => setErrorText(null)} />
          </div>
        )}
      </div>
    </QueryClientProvider>
  );
}
