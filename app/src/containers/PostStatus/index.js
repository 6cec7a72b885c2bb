export { default as DeleteSheet } from "./DeleteSheet";
export { default as NextStepButton } from "./NextStepButton";
export { default as OwnerNotices } from "./OwnerNotices";
export { default as ProgressLine } from "./ProgressLine";
export { default as ReopenNote } from "./ReopenNote";
export { default as StatusSheet } from "./StatusSheet";
export { default as VisibilityNotice } from "./VisibilityNotice";
