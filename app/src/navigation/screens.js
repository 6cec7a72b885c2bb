// map

// form

// post

// chat

import Profile from "~/scenes/Profile";

/** The bottom tabs, in order. One that `opens` a screen is a button, with no scene of its own. */
export const TABS = [
  // Map, List

  // NewPost

  // Chats

  { name: "Profile", scene: Profile, path: "profile", icon: "account-circle" },
];

/** The screens that open over the tabs. `title` is a translation key. */
export const SCREENS = [
  // form

  // post

  // chat

  // profile
];
