/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {Schemas['User']} User */
/** @typedef {Schemas['Airport']} Airport */
/** @typedef {Schemas['Light']} Light */
/** @typedef {Schemas['Fault']} Fault */
/** @typedef {Schemas['InspectionRound']} InspectionRound */
/** @typedef {Schemas['ActionBatchRequest']['items'][number]} ActionRequest */
/** @typedef {Schemas['ActionResult']} ActionResult */
/** @typedef {Schemas['HistoryItem']} HistoryItem */
/** @typedef {Schemas['HistoryPage']} HistoryPage */

/**
 * @template Item
 * @typedef {{items: Item[], cursor: string | null, hasMore: boolean, datasetId: string}} FeedPage
 */

/** @typedef {ReturnType<typeof import('./createApiClient').createApiClient>} ApiClient */

export {};
