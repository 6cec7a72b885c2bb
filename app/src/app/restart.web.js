// From the first screen: the present address may be the one that fails.
export const restart = () => location.assign(`${process.env.EXPO_BASE_URL}/`);
