import i18n from "~/i18n";
import { api } from "~/network/api";

export const requestCode = (email) =>
  api.post("/auth/email/request", { email, language: i18n.language });
