/**
 * @typedef {object} FeedType
 * @property {string} name The feed's key in the cache store and in storage.
 * @property {string} path The last segment of the feed's route.
 * @property {number} chunkSize Items in one stored value. Changing it changes the storage format.
 * @property {string} replyField The field of an upload's reply that holds an item of this feed.
 */

/** @type {FeedType[]} The change feeds of an airport, in download order. */
export const FEED_TYPES = [
  { name: 'lights', path: 'lights', chunkSize: 250, replyField: 'light' },
  { name: 'faults', path: 'faults', chunkSize: 25, replyField: 'fault' },
];
