/** Kept in the secure store. */
export const SECRET_KEYS = {
  token: "token",
  tokensToEnd: "tokens-to-end",
};

/** Kept for the device, whoever signs in. */
export const DEVICE_KEYS = {
  language: "device/language",
};

/** An account's copies of what the server holds. `lineage`, which vouches for the others, is last. */
export const COPY_KEYS = {
  nearby: "nearby",
  blocks: "blocks",
  conversations: "conversations/",
  histories: "histories/",
  keptHistories: "kept-histories",
  posts: "posts/",
  ownPostsListed: "own-posts-listed",
  lineage: "lineage",
};

/** Kept for each account, and erased when it signs out. A name ending in "/" starts many keys. */
export const ACCOUNT_KEYS = {
  user: "user",
  centre: "centre",
  outbox: "outbox/",
  drafts: "drafts/",
  pickPurpose: "pick-purpose",
  unsentTexts: "unsent-texts",
  ...COPY_KEYS,
};

export const accountPrefix = (userId) => `account/${userId}/`;
