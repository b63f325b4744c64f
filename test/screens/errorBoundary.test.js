import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../support/fakeServices';
import { pressButton, renderApp } from '../support/renderApp';

function BrokenDatePicker() {
  throw new Error('The date picker failed to render.');
}

test('a render error offers a way back to Home', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({ ...createFakeServices(), DatePicker: BrokenDatePicker });
  await pressButton('New Meet');
  await pressButton(/^Date/);
  await pressButton('Back to Home');
  expect(screen.getByText('Ready for the first meet?')).toBeOnTheScreen();
});
