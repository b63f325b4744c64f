import { createBrowserHarness } from './browserHarness';
import { createDeviceHarness } from './deviceHarness';
import { createFakeHarness } from './fakeHarness';

/**
 * Defines the same tests for each implementation of the services. `defineTests` receives a harness,
 * renewed before each test: `services`, and methods that set conditions and read what was sent.
 */
export function describeImplementations(defineTests) {
  describe.each([
    ['device', createDeviceHarness],
    ['browser', createBrowserHarness],
    ['fake', createFakeHarness],
  ])('%s', (_name, createHarness) => {
    const harness = {};
    beforeEach(async () => {
      // AsyncStorage and IndexedDB schedule their work with setImmediate.
      jest.useRealTimers();
      Object.assign(harness, await createHarness());
    });
    defineTests(harness);
  });
}
