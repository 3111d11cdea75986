import type { ReactElement } from 'react';
import { Pressable, Switch } from 'react-native';

import { ListGroup, ListRow } from '../../components/ui';
import { usePreference } from '../../hooks/usePreference';
import { useTranslation } from '../../i18n';
import { usePalette } from '../../theme';

export function WifiOnlyToggle(): ReactElement {
  const t = useTranslation();
  const { accentFill, borderStrong, onFill } = usePalette();
  const [isWifiOnly, setIsWifiOnly] = usePreference('isWifiOnly');
  const toggle = (
    <Switch
      aria-label={t.queue.wifiOnly}
      value={isWifiOnly}
      onValueChange={setIsWifiOnly}
      trackColor={{ true: accentFill, false: borderStrong }}
      thumbColor={onFill}
    />
  );
  return (
    // The whole row is the touch target; a screen reader gets only the switch.
    <Pressable accessible={false} tabIndex={-1} onPress={() => setIsWifiOnly(!isWifiOnly)}>
      <ListGroup>
        <ListRow icon="wifi-outline" title={t.queue.wifiOnly} trailing={toggle} />
      </ListGroup>
    </Pressable>
  );
}
