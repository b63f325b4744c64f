import { describeImplementations } from '../harnesses';

describeImplementations((harness) => {
  let storage;
  let secureStore;
  beforeEach(() => {
    ({ storage, secureStore } = harness.services);
  });

  describe('storage', () => {
    test('getItem returns the last value set', async () => {
      await storage.setItem('name', 'Ana');
      await storage.setItem('name', 'Núñez 🤸');
      expect(await storage.getItem('name')).toBe('Núñez 🤸');
    });

    test('getItem returns null for a missing key', async () => {
      expect(await storage.getItem('missing')).toBeNull();
    });

    test('getItem returns null for an empty string', async () => {
      await storage.setItem('empty', '');
      expect(await storage.getItem('empty')).toBeNull();
    });

    test('setItem rejects a null value', async () => {
      await expect(storage.setItem('key', null)).rejects.toThrow();
    });

    test('multiGet returns pairs in the requested order, with null for a missing key', async () => {
      await storage.multiSet(Object.entries({ a: '1', b: '2' }));
      const expectedPairs = Object.entries({ b: '2', missing: null, a: '1' });
      expect(await storage.multiGet(['b', 'missing', 'a'])).toEqual(expectedPairs);
    });

    test('multiGet accepts an empty list', async () => {
      expect(await storage.multiGet([])).toEqual([]);
    });

    test('multiSet throws synchronously for an empty list', () => {
      expect(() => storage.multiSet([])).toThrow('key-value pair');
    });

    test.each([
      [['a', 'missing'], ['b']],
      [[], ['a', 'b']],
    ])('multiRemove of %j leaves %j', async (removedKeys, expectedKeys) => {
      await storage.multiSet(Object.entries({ a: '1', b: '2' }));
      await storage.multiRemove(removedKeys);
      expect(await storage.getAllKeys()).toEqual(expectedKeys);
    });
  });

  describe('secureStore', () => {
    test('getItem returns the value set', async () => {
      await secureStore.setItem('password', 'hash');
      expect(await secureStore.getItem('password')).toBe('hash');
    });

    test('getItem returns null after removeItem', async () => {
      await secureStore.setItem('password', 'hash');
      await secureStore.removeItem('password');
      expect(await secureStore.getItem('password')).toBeNull();
    });

    test('its values are separate from storage', async () => {
      await secureStore.setItem('password', 'hash');
      expect(await storage.getAllKeys()).toEqual([]);
    });

    test.each(['getItem', 'setItem', 'removeItem'])('%s rejects a slash in key', async (method) => {
      await expect(secureStore[method]('app/password', 'hash')).rejects.toThrow('key');
    });

    test('setItem rejects a value that is not a string', async () => {
      await expect(secureStore.setItem('password', { salt: 1 })).rejects.toThrow('string');
    });
  });
});
