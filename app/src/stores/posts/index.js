export { rememberPost, usePosts } from "./cache";
export { postLane, withPendingChanges } from "./pending";
export { loadOwnPosts, loadPost, useOwnListing, watchPost } from "./reads";
