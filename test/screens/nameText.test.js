import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { NameText } from '../../src/components';
import { TEXT_VARIANTS } from '../../src/theme';

const LONG_NAME = 'Greater Lakeside Winter Invitational Session 2';

function renderName(name, lineCount) {
  const height =
    lineCount * TEXT_VARIANTS.bodyMedium.lineHeight * Dimensions.get('window').fontScale;
  render(<NameText>{name}</NameText>);
  fireEvent(screen.getByText(name), 'layout', { nativeEvent: { layout: { height } } });
}

test('a name that fits two lines is not shortened', () => {
  renderName(LONG_NAME, 2);
  expect(screen.getByText(LONG_NAME)).not.toHaveProp('numberOfLines');
});

test('a longer name is shortened before its last words', () => {
  renderName(LONG_NAME, 3);
  expect(screen.getByText(/^Greater/)).toHaveProp('numberOfLines', 1);
  expect(screen.getByText('Session 2')).not.toHaveProp('numberOfLines');
});

test('a list of details is shortened before a whole detail', () => {
  renderName('Greater Lakeside Academy · Level 7 · Vault', 3);
  expect(screen.getByText('Vault')).toBeOnTheScreen();
});

test('a name without spaces keeps its last characters', () => {
  renderName(LONG_NAME.replaceAll(' ', '-'), 3);
  expect(screen.getByText('ional-Session-2')).toBeOnTheScreen();
});

test('a changed name is measured again', () => {
  const changedName = 'Greater Lakeside Invitational Session 3';
  renderName(LONG_NAME, 3);
  screen.rerender(<NameText>{changedName}</NameText>);
  expect(screen.getByText(changedName)).toBeOnTheScreen();
});
