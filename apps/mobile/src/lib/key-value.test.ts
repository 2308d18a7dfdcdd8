import AsyncStorage from '@react-native-async-storage/async-storage';
import { openKeyValue } from './key-value';

const put = (key, value, folder = 'queue') => ({ folder, key, value });

beforeEach(() => AsyncStorage.clear());

it('keeps folders and accounts apart, and erases one account alone', async () => {
  const [mine, theirs] = [openKeyValue('a'), openKeyValue('b')];
  await mine.write([put('1', 'one'), put('2', 'two'), put('1', 'other', 'index')]);
  await theirs.write([put('1', 'theirs')]);
  await mine.write([put('1', null), put('2', 'again')]);
  expect([...(await mine.read('queue'))]).toEqual([['2', 'again']]);

  await mine.erase();
  expect((await mine.read('index')).size).toBe(0);
  expect([...(await theirs.read('queue'))]).toEqual([['1', 'theirs']]);
});

it('leaves a folder as it was when a write is cut short', async () => {
  const storage = openKeyValue('a');
  await storage.write([put('1', 'old')]);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(storage.write([put('1', null), put('2', 'new')])).rejects.toThrow('full');
  expect([...(await storage.read('queue'))]).toEqual([['1', 'old']]);
});

it('never takes an unreadable value for an absent one', async () => {
  const storage = openKeyValue('a');
  await storage.write([put('1', 'one')]);
  await AsyncStorage.removeItem('a/queue:1');
  await expect(storage.read('queue')).rejects.toThrow('could not be read');
});
