import { NativeModules } from 'react-native';
import { createMapPacks } from '../../mobile/src/device/map/mapPacks.ts';

const { MLRNOfflineModule: offline } = NativeModules;
const RIVER = {
  name: 'river',
  styleUrls: ['light.json', 'dark.json'],
  bounds: { west: 126, south: 37, east: 127, north: 38 },
};
const mapPacks = createMapPacks();
const stored = new Map();
let nextId = 0;
let online;

async function download(pack, onProgress = () => {}) {
  const [result] = await Promise.all([
    mapPacks.download(pack, onProgress).catch(error => error),
    jest.runAllTimersAsync(),
  ]);
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  online = true;
  offline.getPacks.mockResolvedValue([]);
  offline.createPack.mockImplementation(async options => {
    const pack = { ...options, id: String(nextId++), done: 0 };
    stored.set(pack.id, pack);
    return pack;
  });
  offline.deletePack.mockImplementation(async id => stored.delete(id));
  offline.getPackStatus.mockImplementation(async id => {
    const done = (stored.get(id).done += online ? 1 : 0);
    return {
      state: done === 2 ? 'complete' : 'active',
      percentage: done * 50,
      completedResourceCount: done,
      completedResourceSize: done * 1000,
    };
  });
});

afterEach(() => Promise.all(['river', 'park'].map(mapPacks.remove)));

test('downloads each style, with one rising progress and shared tiles counted once', async () => {
  const shares = [];
  expect(await download(RIVER, share => shares.push(share))).toEqual({
    bytes: 2000,
  });
  expect(shares).toEqual([0.25, 0.5, 0.75, 1]);
  expect([...stored.values()]).toMatchObject(
    RIVER.styleUrls.map(mapStyle => ({ mapStyle, bounds: [126, 37, 127, 38] })),
  );
});

test('a refresh replaces the old packs', async () => {
  await download(RIVER);
  const oldIds = [...stored.keys()];
  await download(RIVER);
  expect(stored.size).toBe(2);
  expect(oldIds.filter(id => stored.has(id))).toEqual([]);
});

test('a stalled refresh fails, keeps the old packs and blocks nothing', async () => {
  await download(RIVER);
  const oldIds = [...stored.keys()];
  online = false;
  expect(await download(RIVER)).toBeInstanceOf(Error);
  expect([...stored.keys()]).toEqual(oldIds);
  online = true;
  expect(await download(RIVER)).toEqual({ bytes: 2000 });
});

test('removing a pack mid-download leaves none of it, and the others whole', async () => {
  await download({ ...RIVER, name: 'park' });
  const parkIds = [...stored.keys()];
  await Promise.all([download(RIVER), mapPacks.remove('river')]);
  expect([...stored.keys()]).toEqual(parkIds);
});
