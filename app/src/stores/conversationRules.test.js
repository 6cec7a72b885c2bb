import { withAnswer, withNextMessage, withReadMark } from "./conversationRules";

const conversation = (fields) => ({
  other: { id: "them" },
  lastSeq: 5,
  readSeq: 2,
  otherReadSeq: 1,
  unreadCount: 3,
  ...fields,
});

test("only the other member's messages count as unread", () => {
  const countAfter = (senderId) =>
    withNextMessage(conversation(), { seq: 6, senderId }).unreadCount;
  expect(["them", "me"].map(countAfter)).toEqual([4, 3]);
});

test("a read mark never moves back", () => {
  expect(
    [1, 4, 5].map((seq) => withReadMark(conversation(), seq)),
  ).toMatchObject([
    { readSeq: 2, unreadCount: 3 },
    { readSeq: 4, unreadCount: 1 },
    { readSeq: 5, unreadCount: 0 },
  ]);
});

test("an answer that events overtook brings its post, and takes nothing back", () => {
  const known = conversation({
    lastSeq: 7,
    readSeq: 6,
    otherReadSeq: 4,
    unreadCount: 1,
  });
  expect(withAnswer(known, conversation({ post: null }))).toMatchObject({
    ...known,
    post: null,
  });
});
