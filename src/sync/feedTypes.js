/**
 * @typedef {object} FeedType
 * @property {string} name The feed's key in the cache store and in storage.
 * @property {string} path The last segment of the feed's route.
 * @property {number} chunkSize Items in one stored value. Changing it changes the storage format.
 * @property {(reply: object) => object | null} getReplyItem Finds this feed's item in an upload's reply.
 */

/** @type {FeedType[]} The change feeds of an airport, in download order. */
export const FEED_TYPES = [
  { name: 'lights', path: 'lights', chunkSize: 250, getReplyItem: ({ light }) => light },
  { name: 'faults', path: 'faults', chunkSize: 25, getReplyItem: ({ fault }) => fault },
  {
    name: 'inspectionRounds',
    path: 'inspection-rounds',
    chunkSize: 5,
    getReplyItem: ({ light, fault, ...record }) => (record.coverage ? record : null),
  },
];
