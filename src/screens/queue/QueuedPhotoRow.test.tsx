import { act, screen } from 'expo-router/testing-library';

import { buildPhotos, buildSentInspection, storeInspections } from '../../testing/inspections';
import { renderApp } from '../../testing/renderApp';
import { createTestDevice } from '../../testing/testDevice';

/** A text gets a new props object each time its component renders. */
const listTextProps = () => screen.getAllByText(/./).map((text) => text.props);

test("a photo's upload progress renders only its own row", async () => {
  const device = createTestDevice();
  const photos = buildPhotos({ state: 'receiving' });
  await storeInspections(device, [buildSentInspection({ photos })]);
  const { services } = await renderApp({ url: '/queue', device });
  const propsBefore = listTextProps();

  act(() => services.queue.store.setState({ sentByteCounts: { [photos[2]!.id]: 225_000 } }));

  const renderedProps = listTextProps().filter((props) => !propsBefore.includes(props));
  expect(renderedProps.map((props) => props.children)).toEqual([
    'Entry, left',
    expect.stringContaining('50'),
  ]);
});
