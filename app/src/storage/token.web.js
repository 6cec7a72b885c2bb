import { TOKEN_KEY } from "./keys";

export const readToken = async () => localStorage.getItem(TOKEN_KEY);
export const writeToken = async (token) =>
  localStorage.setItem(TOKEN_KEY, token);
export const removeToken = async () => localStorage.removeItem(TOKEN_KEY);
