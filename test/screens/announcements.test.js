import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { useAnnouncement } from '../../src/components';
import { buildMeetDataset } from '../support/buildDataset';
import { advanceTime, launchApp, openTab, pressButton, selectMenuItem } from '../support/renderApp';

const { announceForAccessibilityWithOptions } = AccessibilityInfo;

/** Android speaks a live region by itself, so an announcement there would be heard twice. */
function expectIosAnnouncements(expectedMessages) {
  const messages = announceForAccessibilityWithOptions.mock.calls.map(([message]) => message);
  expect(messages).toEqual(Platform.select({ ios: expectedMessages, android: [] }));
}

beforeEach(() => {
  announceForAccessibilityWithOptions.mockClear();
});

test('VoiceOver hears a deletion and its Undo', async () => {
  await launchApp(buildMeetDataset({ 'Maya Alvarez': [9] }));
  await openTab('Meets');
  await selectMenuItem('Winter Classic', 'Delete');
  await pressButton('Delete');
  expectIosAnnouncements([expect.stringMatching(/Winter Classic.*Undo is available/)]);
});

test('quick changes to a live message are spoken once', async () => {
  const { rerender } = renderHook((message) => useAnnouncement(message, { isLive: true }));
  rerender('9.000');
  await advanceTime(200);
  rerender('9.200');
  await advanceTime(1000);
  expectIosAnnouncements(['9.200']);
});
