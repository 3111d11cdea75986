import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { ScrollView, View } from 'react-native';

import { FormScrollView } from './FormScrollView';
import { TextField } from './TextField';

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

/** The field spans 500 to 600 dp of the content. */
function renderFocusedField() {
  scrollTo.mockClear();
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementation((_ancestor, onSuccess) => onSuccess(0, 500, 390, 100));
  renderRouter({
    index: () => (
      <FormScrollView testID="form">
        <TextField label="Coordinates" />
      </FormScrollView>
    ),
  });
  fireEvent(screen.getByLabelText('Coordinates'), 'focus');
}

function resizeForm(height: number) {
  fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height } } });
}

test('a field that the keyboard would hide is scrolled into view', () => {
  renderFocusedField();

  resizeForm(300);

  expect(scrollTo).toHaveBeenCalledWith({ y: 308 });
});

test('a field taller than the view shows its top', () => {
  renderFocusedField();

  resizeForm(80);

  expect(scrollTo).toHaveBeenCalledWith({ y: 500 });
});

test('a field that stays visible causes no scrolling', () => {
  renderFocusedField();
  fireEvent.scroll(screen.getByTestId('form'), { nativeEvent: { contentOffset: { y: 400 } } });

  resizeForm(300);

  expect(scrollTo).not.toHaveBeenCalled();
});

test('a field that has lost the focus causes no scrolling', () => {
  renderFocusedField();
  fireEvent(screen.getByLabelText('Coordinates'), 'blur');

  resizeForm(300);

  expect(scrollTo).not.toHaveBeenCalled();
});
