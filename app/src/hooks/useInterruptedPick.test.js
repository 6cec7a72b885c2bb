import { picked, picker } from "~/testing/photoDevice";
import { renderHook } from "@testing-library/react-native";
import { pickPhotos, takeInterruptedPurpose } from "~/photos";
import { closeAccount } from "~/storage/account";
import { chatKey } from "~/stores/conversationRules";
import { findDraft, saveDraft } from "~/stores/drafts";
import { beginSession, restoreSession } from "~/stores/session";
import { storeDraft } from "~/testing/drafts";
import { createMember } from "~/testing/members";
import { publishAs } from "~/testing/ownPosts";
import { until } from "~/testing/until";
import useInterruptedPick from "./useInterruptedPick";

const mockNavigation = { navigate: jest.fn() };
jest.mock("@react-navigation/native", () => ({
  useNavigation: () => mockNavigation,
}));

let member;
beforeEach(async () => {
  mockNavigation.navigate.mockClear();
  await beginSession((member = await createMember()));
});

async function killBehindCamera(purpose) {
  picker.launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
  pickPhotos("camera", { purpose });
  closeAccount();
  picker.getPendingResultAsync.mockReturnValueOnce(picked(1));
  await restoreSession();
  renderHook(useInterruptedPick);
  await until(() => expect(mockNavigation.navigate).toHaveBeenCalled());
}

test("a chat's photo goes to that chat, and never into a draft (expo#43913)", async () => {
  const owner = await createMember("Owner");
  const post = await publishAs(owner);
  const id = await storeDraft({ step: 1 });
  await saveDraft({ id, isPicking: true });
  const key = chatKey(post.id, member.user.id);
  await killBehindCamera({
    chat: { key, postId: post.id, post, other: post.owner },
  });

  expect(mockNavigation.navigate.mock.calls).toEqual([
    ["Chat", { postId: post.id }],
  ]);
  await until(async () =>
    expect(
      (await owner.http.get("/conversations")).data.conversations,
    ).toMatchObject([{ lastMessage: { imageUrl: expect.any(String) } }]),
  );
  expect(findDraft(id).values.photoUrls).toHaveLength(1);
});

test("an avatar's photo becomes the avatar (expo#43913)", async () => {
  await killBehindCamera({ avatar: true });
  await until(async () =>
    expect((await member.http.get("/users/me")).data.avatarUrl).toMatch(/^\//),
  );
});

test("a pick that ended leaves nothing to finish", async () => {
  await pickPhotos("camera", { purpose: { avatar: true } });
  expect(await takeInterruptedPurpose()).toBeUndefined();
});
