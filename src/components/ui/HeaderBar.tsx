import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '../../theme';

/** The surface behind a header and the status bar. */
export function HeaderBar({ children }: PropsWithChildren): ReactElement {
  const { surface, border } = usePalette();
  const paddingTop = useSafeAreaInsets().top;
  return (
    <View
      style={{ paddingTop, backgroundColor: surface, borderColor: border, borderBottomWidth: 1 }}
    >
      {children}
    </View>
  );
}
