import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { Illustration } from './Illustration';
import { mirrorPath } from './pathData';
import { VehicleOutline } from './VehicleOutline';
import { Wordmark } from './Wordmark';

test('mirrorPath negates x and keeps y', () => {
  expect(mirrorPath('M0,-1 L2.5,3 L-4,5')).toBe('M0,-1 L2.5,3 L-4,5 M0,-1 L-2.5,3 L4,5');
});

test('an illustration is hidden from screen readers', () => {
  render(<Illustration name="emptyLog" />);

  expect(isHiddenFromAccessibility(screen.root)).toBe(true);
});

test('screen readers get the name in the wordmark', () => {
  render(<Wordmark name="Ракурс" />);

  expect(screen.getByText('Ракурс')).toBeOnTheScreen();
});

test.each([44, 110])('the front and rear outlines differ at width %d', (width) => {
  const [frontPath, rearPath] = (['front', 'rear'] as const).map(
    (side) =>
      render(<VehicleOutline side={side} width={width} color="#fff" />).UNSAFE_getByType(Path).props
        .d,
  );

  expect(frontPath).not.toBe(rearPath);
});
