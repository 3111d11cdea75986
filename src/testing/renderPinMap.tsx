import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { Device } from '../device/types';
import type { GeoPoint } from '../domain/distance';
import { type Language, LanguageContext } from '../i18n';

/** Renders `PinMap` at 360 × 240. `setPoint` changes its `point` prop. */
export function renderPinMap(
  PinMap: Device['PinMap'],
  initialPoint: GeoPoint | null,
  language: Language = 'en',
) {
  const onPointChange = jest.fn<void, [GeoPoint]>();
  const createElement = (point: GeoPoint | null) => (
    <GestureHandlerRootView>
      <LanguageContext value={language}>
        <PinMap point={point} onPointChange={onPointChange} />
      </LanguageContext>
    </GestureHandlerRootView>
  );
  render(createElement(initialPoint));
  fireEvent(screen.getByRole('img'), 'layout', {
    nativeEvent: { layout: { width: 360, height: 240 } },
  });
  return { onPointChange, setPoint: (point: GeoPoint) => screen.rerender(createElement(point)) };
}
