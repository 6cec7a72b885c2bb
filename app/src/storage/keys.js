/** Kept in the secure store. */
export const SECRET_KEYS = {
  token: "token",
  tokensToEnd: "tokens-to-end",
};

/** Kept for the device, whoever signs in. */
export const DEVICE_KEYS = {
  language: "device/language",
};

/** Kept for each account, and erased when it signs out. A name ending in "/" starts many keys. */
export const ACCOUNT_KEYS = {
  user: "user",
  centre: "centre",
  nearby: "nearby",
  outbox: "outbox/",
  drafts: "drafts/",
  pickPurpose: "pick-purpose",
  blocks: "blocks",
  conversations: "conversations/",
  histories: "histories/",
  keptHistories: "kept-histories",
  unsentTexts: "unsent-texts",
  posts: "posts/",
  ownPostsListed: "own-posts-listed",
};

export const accountPrefix = (userId) => `account/${userId}/`;
