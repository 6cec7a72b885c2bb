import * as SecureStore from "expo-secure-store";
import { TOKEN_KEY } from "./keys";

export const readToken = () => SecureStore.getItemAsync(TOKEN_KEY);
export const writeToken = (token) => SecureStore.setItemAsync(TOKEN_KEY, token);
export const removeToken = () => SecureStore.deleteItemAsync(TOKEN_KEY);
