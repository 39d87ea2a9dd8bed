import { createFeed, getFeedItem, upsertFeedItems } from './feed';

const createItem = (id, day) => ({ id, updatedAt: `2026-03-${day}T00:00:00.000Z` });
const FEED = createFeed({ items: [createItem('a', 10), createItem('b', 10)] });

test('a later copy replaces the item at its index', () => {
  const { feed, changedIndexes } = upsertFeedItems(FEED, [createItem('b', 11)]);
  expect(feed.items[1].updatedAt).toBe('2026-03-11T00:00:00.000Z');
  expect(changedIndexes).toEqual([1]);
});

test('an earlier or equal copy changes nothing', () => {
  expect(upsertFeedItems(FEED, [createItem('a', '09'), createItem('b', 10)]).feed).toBe(FEED);
});

test('a new item is appended without changing the previous feed', () => {
  const { feed } = upsertFeedItems(FEED, [createItem('c', 10)]);
  expect(feed.items.map(({ id }) => id)).toEqual(['a', 'b', 'c']);
  expect(getFeedItem(FEED, 'c')).toBeNull();
});
