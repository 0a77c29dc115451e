import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TEXT_SCALES } from '@/constants/theme';
import { useAgency, useDriverServices } from '@/context/services';
import { useNowMs } from '@/hooks/useNowMs';
import { formatLongDate, getHourOfDay, MINUTE_MS } from '@/utils/time';

function getPartOfDay(hour: number): string {
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

/** "Dana Reyes" and "Reyes, Dana" both give "Dana". */
function getFirstName(displayName: string): string {
  return displayName.replace(/^[^,]*,\s*(?![JS]r\b)/, '').split(' ')[0] ?? displayName;
}

export function Greeting() {
  const { driver } = useDriverServices().scope;
  const { name, timezone } = useAgency();
  const nowMs = useNowMs(MINUTE_MS);
  return (
    <View>
      <AppText variant="headline" role="heading" maxScale={1}>
        Good {getPartOfDay(getHourOfDay(nowMs, timezone))}, {getFirstName(driver.displayName)}
      </AppText>
      <AppText color="textSecondary" maxScale={TEXT_SCALES.large}>
        {name} · {formatLongDate(nowMs, timezone)}
      </AppText>
    </View>
  );
}
