import { router, Stack } from 'expo-router';
import { act, renderRouter } from 'expo-router/testing-library';
import { create } from 'zustand';

import { recordAnnouncements } from '../testing/announcements';
import { useAnnouncement } from './useAnnouncement';

test('a covered screen announces its message only when it is focused again', () => {
  const announcements = recordAnnouncements();
  const useMessage = create<string | null>(() => null);
  function AnnouncingScreen() {
    useAnnouncement(useMessage());
    return null;
  }
  renderRouter({ _layout: () => <Stack />, index: AnnouncingScreen, other: () => null });

  act(() => router.push('/other' as never));
  act(() => useMessage.setState('Offline'));
  expect(announcements).toEqual([]);

  act(() => router.back());
  expect(announcements).toEqual(['Offline']);
});
