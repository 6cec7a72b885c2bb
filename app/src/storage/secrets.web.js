export const readSecret = async (key) => localStorage.getItem(key);
export const writeSecret = async (key, text) => localStorage.setItem(key, text);
export const removeSecret = async (key) => localStorage.removeItem(key);
